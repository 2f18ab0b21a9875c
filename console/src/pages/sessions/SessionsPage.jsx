import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import { Page, SearchBox } from '../../components/index.js';
import { dateTime } from '../../format.js';
import { usePagedResource } from '../../hooks/index.js';
import { SessionTable } from './SessionTable.jsx';
import { StateBadge } from './StateBadge.jsx';

export function SessionsPage() {
  const { t } = useTranslation('sessions');
  const [params, setParams] = useSearchParams();
  const q = params.get('q') ?? undefined;
  const query = usePagedResource('/operator/sessions', { q });
  const columns = [
    { header: t('start'), cell: ({ start, place }) => dateTime(start, place.timezone) },
    { header: t('state'), cell: (session) => <StateBadge session={session} /> },
    { header: t('receipt'), cell: (session) => session.receiptNumber },
  ];
  return (
    <Page title={t('search.title')} intro={t('search.intro')}>
      <SearchBox
        label={t('search.label')}
        defaultValue={q}
        onSearch={(text) => setParams(text ? { q: text } : {})}
      />
      <SessionTable
        label={t('search.title')}
        query={query}
        columns={columns}
        empty={t(q ? 'search.noMatch' : 'search.none')}
      />
    </Page>
  );
}
