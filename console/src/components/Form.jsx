import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../hooks/index.js';
import { Button } from './Button.jsx';
import { Message } from './content.jsx';
import { FaultsContext } from './Field.jsx';
import { readFields } from './readFields.js';

/**
 * Calls `action(values)` and then `onDone(answer)`. Faults found by the optional zod `schema` or by
 * the server show beside their fields, and what was typed stays.
 */
export function Form({ action, schema, submitLabel, kind = 'primary', onDone, children }) {
  const { t } = useTranslation();
  const { mutateAsync, isPending } = useAction(action);
  const [trouble, setTrouble] = useState({ faults: {} });

  function refuse(form, { fields: faults = {}, message }) {
    const names = Object.keys(faults);
    const shown = [...form.elements].filter((input) => names.includes(input.name));
    setTrouble({
      faults,
      message: names.length > 0 && shown.length >= names.length ? null : message,
    });
    shown[0]?.focus();
  }

  async function submit(event) {
    event.preventDefault();
    const form = event.currentTarget;
    const { values, faults } = readFields(form, (fault) => t(`faults.${fault}`));
    for (const issue of schema?.safeParse(values).error?.issues ?? []) {
      faults[issue.path[0]] ??= issue.message;
    }
    if (Object.keys(faults).length > 0) {
      return refuse(form, { fields: faults, message: Object.values(faults).join('; ') });
    }
    setTrouble({ faults: {} });
    await mutateAsync(values).then(onDone, (error) => refuse(form, error));
  }

  return (
    <form className="stack" noValidate onSubmit={submit}>
      <FaultsContext value={trouble.faults}>{children}</FaultsContext>
      {trouble.message && <Message tone="bad">{trouble.message}</Message>}
      <div className="row">
        <Button type="submit" kind={kind} busy={isPending}>
          {submitLabel}
        </Button>
      </div>
    </form>
  );
}
