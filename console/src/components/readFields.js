import { parseMoney } from '@kerbwise/rules/money';

function readField(input, form) {
  if (input.type === 'checkbox') return { value: input.checked };
  const text = input.value.trim();
  if (!text) return input.required ? { fault: 'required' } : {};
  if (input.type === 'file') return { value: input.files[0] };
  const { kind, currency, currencyField } = input.dataset;
  if (kind === 'money') {
    const value = parseMoney(text, currency ?? form.elements[currencyField].value);
    return value === null ? { fault: 'money' } : { value };
  }
  if (kind === 'number') {
    const readable = /^-?\d+([.,]\d+)?$/.test(text) && !/^-?[1-9]\d{0,2},\d{3}$/.test(text);
    return readable ? { value: Number(text.replace(',', '.')) } : { fault: 'number' };
  }
  return { value: input.value };
}

/** A form's values by name, with money in minor units, and the faults of those it cannot read. */
export function readFields(form, describeFault) {
  const values = {};
  const faults = {};
  for (const input of form.querySelectorAll('[name]')) {
    const { value, fault } = readField(input, form);
    if (fault) faults[input.name] = describeFault(fault);
    else if (value !== undefined) values[input.name] = value;
  }
  return { values, faults };
}
