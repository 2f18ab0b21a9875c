import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { Card, Loaded, Page } from '../../components/index.js';
import { dateTime } from '../../format.js';
import { useResource } from '../../hooks/index.js';
import { FileTable } from './FileTable.jsx';
import { PayoutList } from './PayoutList.jsx';
import { ReportButton } from './ReportButton.jsx';

export function RunPage() {
  const { t } = useTranslation('payouts');
  const { runId } = useParams();
  const query = useResource(`/operator/payout-runs/${encodeURIComponent(runId)}`);
  return (
    <Page
      title={t('run.title')}
      intro={query.data && dateTime(query.data.createdAt)}
      back={{ to: '/payouts', label: t('title') }}
      actions={<ReportButton />}
    >
      <Loaded query={query}>
        {(run) => (
          <>
            <Card title={t('files.title')}>
              <p className="muted">{t('files.explain')}</p>
              <FileTable run={run} />
            </Card>
            <Card title={t('columns.payouts')}>
              <PayoutList runId={run.id} />
            </Card>
          </>
        )}
      </Loaded>
    </Page>
  );
}
