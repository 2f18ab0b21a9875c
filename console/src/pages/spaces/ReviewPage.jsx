import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Loaded, Page, SearchBox, Tabs } from '../../components/index.js';
import { usePagedResource } from '../../hooks/index.js';
import { SpaceCard } from './SpaceCard.jsx';

const STATUSES = ['review', 'live', 'paused', 'rejected'];

export function ReviewPage() {
  const { t } = useTranslation('spaces');
  const [status, setStatus] = useState('review');
  const [q, setQ] = useState();
  const query = usePagedResource('/operator/spaces', { status, q });
  return (
    <Page title={t('review.title')} intro={t('review.intro')}>
      <Tabs
        label={t('review.status')}
        options={STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
        value={status}
        onChange={setStatus}
      />
      <SearchBox label={t('review.search')} onSearch={setQ} />
      <Loaded query={query} empty={t(status === 'review' && !q ? 'review.done' : 'review.none')}>
        {(spaces) => spaces.map((space) => <SpaceCard key={space.id} space={space} />)}
      </Loaded>
      {query.hasNextPage && (
        <div className="row">
          <Button busy={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
            {t('more')}
          </Button>
        </div>
      )}
    </Page>
  );
}
