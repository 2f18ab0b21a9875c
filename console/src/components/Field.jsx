import { createContext, use, useId } from 'react';

/** What is wrong with the fields of the surrounding form, by name. */
export const FaultsContext = createContext({});

function Control({ type, options, currency, currencyField, ...props }) {
  if (options) {
    return (
      <select {...props}>
        {options.map((option) => (
          <option key={option.value ?? option} value={option.value ?? option}>
            {option.label ?? option}
          </option>
        ))}
      </select>
    );
  }
  if (type === 'textarea') return <textarea rows={3} {...props} />;
  if (type !== 'money' && type !== 'number') return <input type={type} {...props} />;
  return (
    <input
      inputMode="decimal"
      data-kind={type}
      data-currency={currency}
      data-currency-field={currencyField}
      {...props}
    />
  );
}

/**
 * `type` is an input's type, `textarea`, or `money` with a `currency` or the name of a
 * `currencyField`. `options` makes it a list of strings or of `{value, label}`.
 */
export function Field({ name, label, hint, type = 'text', optional = false, ...props }) {
  const id = useId();
  const fault = use(FaultsContext)[name];
  return (
    <div className={`field ${type}`}>
      <label htmlFor={id}>{label}</label>
      <Control
        id={id}
        name={name}
        type={type}
        required={!optional && type !== 'checkbox'}
        autoComplete="off"
        aria-invalid={Boolean(fault)}
        aria-describedby={`${id}-note`}
        {...props}
      />
      <div id={`${id}-note`}>
        {hint && <p className="muted">{hint}</p>}
        {fault && (
          <p className="fault" role="alert">
            {fault}
          </p>
        )}
      </div>
    </div>
  );
}
