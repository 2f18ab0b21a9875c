/** `tone` is `good`, `warning` or `bad`; without one it is neutral. */
export const Badge = ({ tone = '', children }) => (
  <span className={`badge ${tone}`}>{children}</span>
);

/** A line of news, with the same tones as a badge. */
export const Message = ({ tone = '', children }) => (
  <div className={`message ${tone}`} role={tone === 'bad' ? 'alert' : 'status'}>
    {children}
  </div>
);

const pairs = (items) =>
  items.map(({ label, value }) => (
    <div key={label}>
      <dt>{label}</dt>
      <dd>{value}</dd>
    </div>
  ));

/** `items` are `{label, value}`, shown as large numbers over captions. */
export const Figures = ({ items }) => <dl className="figures">{pairs(items)}</dl>;

/** `items` are `{label, value}`. Those without a value are left out. */
export const Facts = ({ items }) => (
  <dl className="facts">{pairs(items.filter(({ value }) => value || value === 0))}</dl>
);

/** Pills that choose one of `options`, which are `{value, label}`. */
export const Tabs = ({ label, options, value, onChange }) => (
  <div className="row" role="group" aria-label={label}>
    {options.map((option) => (
      <button
        key={option.label}
        type="button"
        className="button choice"
        aria-pressed={option.value === value}
        onClick={() => onChange(option.value)}
      >
        {option.label}
      </button>
    ))}
  </div>
);
