import { displayNameSchema } from '@kerbwise/rules/account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountChange } from '../../hooks/account/useAccountChange';
import { Button, Dialog, ErrorNote, TextField } from '../kit';

export function NameDialog({ name, onClose }) {
  const { t } = useTranslation('account');
  const change = useAccountChange();
  const [typed, setTyped] = useState(name);
  const [wrong, setWrong] = useState(false);

  function save() {
    const { success, data } = displayNameSchema.safeParse(typed);
    setWrong(!success);
    if (success) change.mutate({ displayName: data }, { onSuccess: onClose });
  }

  return (
    <Dialog
      title={t('name.edit')}
      onClose={onClose}
      footer={<Button label={t('actions.save')} busy={change.isPending} onPress={save} />}
    >
      <TextField
        label={t('name.label')}
        value={typed}
        error={wrong ? t('name.fault') : undefined}
        autoComplete="name"
        autoCapitalize="words"
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
      <ErrorNote error={change.error} namespace="account" />
    </Dialog>
  );
}
