import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate, useSearchParams } from 'react-router';
import { api } from '../../api/client.js';
import { DialogButton, Form, Message, Page, Tabs } from '../../components/index.js';
import { usePagedResource } from '../../hooks/index.js';
import { DebtTable } from './DebtTable.jsx';
import { PayoutList } from './PayoutList.jsx';
import { ReportButton } from './ReportButton.jsx';
import { RunTable } from './RunTable.jsx';

const HeldPayouts = () => <PayoutList state="held" />;
const VIEWS = { runs: RunTable, held: HeldPayouts, all: PayoutList, debts: DebtTable };

export function PayoutsPage() {
  const { t } = useTranslation('payouts');
  const navigate = useNavigate();
  const [params, setParams] = useSearchParams();
  const [nothingDue, setNothingDue] = useState(false);
  const held = usePagedResource('/operator/payouts', { state: 'held' });
  const view = Object.hasOwn(VIEWS, params.get('view')) ? params.get('view') : 'runs';
  const View = VIEWS[view];

  function showRun({ id, payouts }) {
    setNothingDue(payouts.length === 0);
    if (payouts.length > 0) navigate(`/payouts/${id}`);
  }

  const actions = (
    <>
      <ReportButton />
      <DialogButton kind="primary" label={t('run.now')}>
        {(close) => (
          <Form
            action={() => api.post('/operator/payout-runs', {})}
            submitLabel={t('run.confirm')}
            onDone={(run) => {
              close();
              showRun(run);
            }}
          >
            <p>{t('run.explain')}</p>
          </Form>
        )}
      </DialogButton>
    </>
  );

  return (
    <Page title={t('title')} intro={t('intro')} actions={actions}>
      {nothingDue && <Message>{t('run.nothingDue')}</Message>}
      {held.data?.length > 0 && <Message tone="warning">{t('heldNotice')}</Message>}
      <Tabs
        label={t('views.label')}
        options={Object.keys(VIEWS).map((value) => ({ value, label: t(`views.${value}`) }))}
        value={view}
        onChange={(value) => setParams({ view: value })}
      />
      <View />
    </Page>
  );
}
