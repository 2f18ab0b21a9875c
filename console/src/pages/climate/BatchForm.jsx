import { CURRENCIES } from '@kerbwise/rules/countries';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client.js';
import { Field, Form } from '../../components/index.js';

export function BatchForm({ onDone }) {
  const { t } = useTranslation('climate', { keyPrefix: 'batches' });
  return (
    <Form
      action={(batch) => api.post('/operator/climate-batches', batch)}
      submitLabel={t('record')}
      onDone={onDone}
    >
      <Field name="reference" label={t('reference')} />
      <Field name="project" label={t('project')} />
      <Field name="registry" label={t('registry')} />
      <Field name="serialRange" label={t('serialRange')} hint={t('serialRangeHint')} />
      <Field name="registryUrl" label={t('registryUrl')} hint={t('registryUrlHint')} optional />
      <Field name="vintage" label={t('vintage')} type="number" />
      <Field name="retiredOn" label={t('retiredOn')} type="date" />
      <Field name="kg" label={t('kg')} hint={t('kgHint')} type="number" />
      <Field name="costMinor" label={t('cost')} type="money" currencyField="currency" />
      <Field
        name="currency"
        label={t('currency')}
        options={[...CURRENCIES, 'USD']}
        defaultValue="EUR"
      />
      <p className="muted">{t('final')}</p>
    </Form>
  );
}
