import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { api } from '../../api/client.js';
import {
  ActionButton,
  Badge,
  Button,
  Card,
  Page,
  SearchBox,
  Table,
} from '../../components/index.js';
import { count } from '../../format.js';
import { useResource } from '../../hooks/index.js';

const MARKS = [
  [true, 'green.mark'],
  [false, 'green.unmark'],
  [null, 'green.reset'],
];
const pathOf = (partner) => `/operator/providers/${encodeURIComponent(partner.id)}`;

/** The columns that show and change a row's mark. `targetOf(row)` gives `{partner, locationIds?}`. */
function markColumns(t, targetOf) {
  const mark = ({ partner, locationIds }, isGreen) =>
    api.put(`${pathOf(partner)}/green`, { isGreen, locationIds });
  const buttons = (row) =>
    MARKS.filter(([isGreen]) => isGreen !== row.isGreen).map(([isGreen, label]) => (
      <ActionButton key={label} action={() => mark(targetOf(row), isGreen)}>
        {t(label)}
      </ActionButton>
    ));
  return [
    {
      header: t('green.state'),
      cell: ({ isGreen }) => (
        <Badge tone={isGreen ? 'good' : undefined}>{t(`green.${isGreen}`)}</Badge>
      ),
    },
    { header: t('actions'), cell: (row) => <div className="row">{buttons(row)}</div> },
  ];
}

function LocationsCard({ partner }) {
  const { t } = useTranslation('climate');
  const [q, setQ] = useState();
  const query = useResource(`${pathOf(partner)}/locations`, { q });
  const title = t('green.locationsOf', { name: partner.name });
  const columns = [
    { header: t('green.location'), cell: (location) => location.name },
    { header: t('green.address'), cell: (location) => location.address },
    ...markColumns(t, ({ id }) => ({ partner, locationIds: [id] })),
  ];
  return (
    <Card title={title}>
      <SearchBox label={t('green.search')} onSearch={setQ} />
      <Table label={title} query={query} columns={columns} empty={t('green.noLocations')} />
    </Card>
  );
}

export function GreenPage() {
  const { t } = useTranslation('climate');
  const [chosen, setChosen] = useState();
  const partners = useResource('/operator/providers', undefined, {
    select: (providers) => providers.filter(({ kind }) => kind === 'partner'),
  });
  const columns = [
    { header: t('green.partner'), cell: (partner) => partner.name },
    ...markColumns(t, (partner) => ({ partner })),
    { header: t('green.marks'), cell: (partner) => count(partner.greenMarks), numeric: true },
    {
      header: t('green.locations'),
      cell: (partner) => <Button onClick={() => setChosen(partner)}>{t('green.locations')}</Button>,
    },
  ];
  return (
    <Page
      title={t('green.title')}
      intro={t('green.intro')}
      actions={<Link to="/spaces">{t('green.spaces')}</Link>}
    >
      <Card title={t('green.partners')}>
        <Table
          label={t('green.partners')}
          query={partners}
          columns={columns}
          empty={t('green.noPartners')}
        />
      </Card>
      {chosen && <LocationsCard key={chosen.id} partner={chosen} />}
    </Page>
  );
}
