import { isAlwaysOpen, likeDays, openRuns } from '@kerbwise/rules/availability';
import { hasFlatPrice } from '@kerbwise/rules/space';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Facts } from '../../components/index.js';
import { dateTime, money } from '../../format.js';
import { useResource } from '../../hooks/index.js';
import { SpaceDecisions } from './SpaceDecisions.jsx';

function describeHours({ type, eventStart, eventEnd, timezone, availability }, t) {
  if (type === 'event')
    return `${dateTime(eventStart, timezone)} – ${dateTime(eventEnd, timezone)}`;
  if (isAlwaysOpen(availability)) return t('space.always');
  const days = likeDays(availability).flatMap(({ first, last, hours }) => {
    const names = [...new Set([first, last])].map((day) => t(`days.${day}`));
    const runs = openRuns(hours).map(({ from, to }) => `${from}–${to}`);
    return runs.length > 0 ? `${names.join('–')} ${runs.join(', ')}` : [];
  });
  return days.join('\n') || t('space.never');
}

function describePrice(space, t) {
  const part = (name, minor) => t(`price.${name}`, { amount: money(minor, space.currency) });
  if (hasFlatPrice(space)) return part('flat', space.minChargeMinor);
  return [
    part('hourly', space.ratePerHourMinor),
    space.minChargeMinor && part('minimum', space.minChargeMinor),
    space.dailyCapMinor && part('cap', space.dailyCapMinor),
  ]
    .filter(Boolean)
    .join(', ');
}

/** What lies at the pin by our own data, to hold against the address that the host gave. */
function Pin({ space: { lat, lng } }) {
  const { t } = useTranslation('spaces');
  const { data: place } = useResource('/geocode/reverse', { lat, lng }, { staleTime: Infinity });
  const point = `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
  return place ? t('space.near', { point, place: place.address }) : point;
}

export function SpaceCard({ space }) {
  const { t } = useTranslation('spaces');
  const evExtra = money(space.evExtraPerHourMinor ?? 0, space.currency);
  return (
    <Card title={space.title} actions={<SpaceDecisions space={space} />}>
      <div className="row">
        <Badge>{t(`type.${space.type}`)}</Badge>
        {space.isGreen && <Badge tone="good">{t('space.green')}</Badge>}
        {space.eventOver && <Badge tone="warning">{t('space.eventOver')}</Badge>}
        {space.photoLinks.length === 0 && <Badge tone="warning">{t('space.noPhotos')}</Badge>}
      </div>
      {space.photoLinks.length > 0 && (
        <div className="row">
          {space.photoLinks.map(({ id, small, large }, index) => (
            <a key={id} href={`/api${large}`} target="_blank" rel="noreferrer">
              <img
                className="photo"
                src={`/api${small}`}
                loading="lazy"
                alt={t('space.photo', { number: index + 1, title: space.title })}
              />
            </a>
          ))}
        </div>
      )}
      <Facts
        items={[
          { label: t('space.address'), value: space.address },
          { label: t('space.pin'), value: <Pin space={space} /> },
          { label: t('space.host'), value: `${space.hostName}\n${space.hostEmail}` },
          { label: t('space.capacity'), value: space.capacity },
          { label: t('space.price'), value: describePrice(space, t) },
          {
            label: t('space.charging'),
            value: space.hasEvCharging && t('price.extra', { amount: evExtra }),
          },
          { label: t('space.hours'), value: describeHours(space, t) },
          { label: t('space.submitted'), value: dateTime(space.submittedAt) },
          { label: t('space.reason'), value: space.rejectionReason },
          { label: t('space.rules'), value: space.rules },
        ]}
      />
    </Card>
  );
}
