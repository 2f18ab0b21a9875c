import { useTranslation } from 'react-i18next';
import { Field } from './Field';
import { PickerGroup } from './PickerGroup';

/** One of `options`, which are `{value, label}`. */
export function SelectField({ label, value, options, onChange, error, hint, disabled, style }) {
  const { t } = useTranslation();
  const chosen = options.find((option) => option.value === value);
  const prompt = { value, label: t('fields.choose') };
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <PickerGroup
        label={label}
        summary={(chosen ?? prompt).label}
        wrong={Boolean(error)}
        disabled={disabled}
        columns={[{ label, value, onChange, options: chosen ? options : [prompt, ...options] }]}
      />
    </Field>
  );
}
