import { COUNTRY_CODES } from '@kerbwise/rules/countries';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  ErrorNote,
  Note,
  Page,
  QueryState,
  SelectField,
  Text,
  TextField,
} from '../../components/kit';
import { useNotices } from '../../context/NoticeContext';
import { useBankForm } from '../../hooks/earnings/useBankForm';
import { useBankAccount, useSaveBankAccount } from '../../hooks/earnings/useEarnings';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormat } from '../../hooks/useFormat';

const CODE_INPUT = { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' };

function BankAccountForm({ saved, onSaved }) {
  const { t } = useTranslation('earnings');
  const format = useFormat();
  const { toast } = useNotices();
  const form = useBankForm(saved);
  const saving = useSaveBankAccount();
  const allowLeave = useDiscardGuard(form.unsaved);
  const ibanInput = useRef();
  const countries = useMemo(
    () =>
      COUNTRY_CODES.map((value) => ({ value, label: format.country(value) })).sort((a, b) =>
        a.label.localeCompare(b.label, format.locale),
      ),
    [format],
  );

  function finish() {
    toast(t('bank.saved'));
    allowLeave();
    onSaved();
  }

  function save() {
    const account = form.check();
    if (account) saving.mutate(account, { onSuccess: finish });
  }

  const footer = (
    <>
      <ErrorNote error={saving.error} namespace="earnings" />
      <Button label={t('actions.save')} busy={saving.isPending} onPress={save} />
    </>
  );

  return (
    <Page title={t('bank.title')} footer={footer} offlineBanner={t('bank.offline')}>
      <Text color="secondary">{t('bank.intro')}</Text>
      <TextField
        label={t('bank.holder')}
        hint={t('bank.holderHint')}
        autoComplete="name"
        autoCapitalize="words"
        maxLength={70}
        returnKeyType="next"
        onSubmitEditing={() => ibanInput.current.focus()}
        {...form.text('holder')}
      />
      <TextField
        ref={ibanInput}
        label={t('bank.iban')}
        maxLength={80}
        {...CODE_INPUT}
        {...form.text('iban')}
      />
      {form.replacesIban && <Note tone="amber" message={t('bank.replaces')} />}
      {saved?.verified && !form.unsaved && (
        <Badge tone="green" icon="check-circle-outline" label={t('bank.verified')} />
      )}
      <SelectField
        label={t('bank.country')}
        hint={t('bank.countryHint')}
        options={countries}
        {...form.country}
      />
      {form.asksBic && (
        <>
          <TextField
            label={t('bank.bic')}
            hint={t('bank.bicHint')}
            maxLength={20}
            {...CODE_INPUT}
            {...form.text('bic')}
          />
          <TextField label={t('bank.town')} maxLength={35} {...form.text('town')} />
        </>
      )}
    </Page>
  );
}

export function BankAccountScreen({ navigation }) {
  const { t } = useTranslation('earnings');
  const query = useBankAccount();
  if (query.data !== undefined) {
    return <BankAccountForm saved={query.data} onSaved={navigation.goBack} />;
  }
  return (
    <Page title={t('bank.title')} offlineBanner={false}>
      <QueryState query={query} namespace="earnings" />
    </Page>
  );
}
