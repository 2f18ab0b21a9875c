import { distanceM } from '@kerbwise/rules/geo';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { isWalkable, walkMinutes } from '../../utils/map/walking';
import { Badge, DemoBadge, Stack, Text } from '../kit';

/** `from` is the point that the distance is measured from, with its `kind` and `name`. */
export function PlaceHeading({ location, from }) {
  const { t } = useTranslation('parking');
  const format = useFormat();
  const metres = from && distanceM(from, location);
  const way = from && [
    t(`from.${from.kind}`, { distance: format.distance(metres), name: from.name }),
    isWalkable(metres) && t('map:walk', { minutes: walkMinutes(metres) }),
  ];
  const badges = [
    location.source === 'host' && (
      <Badge key="private" tone="brand" icon="home" label={t('map:tags.private')} />
    ),
    location.hasEvCharging && <Badge key="charging" icon="flash" label={t('map:tags.charging')} />,
    location.customersOnly && (
      <Badge key="customers" tone="amber" label={t('map:tags.customers')} />
    ),
    location.demo && <DemoBadge key="demo" />,
  ].filter(Boolean);
  return (
    <Stack gap="s">
      <Stack gap="xs">
        <Text variant="large" role="heading" aria-level={2}>
          {location.name}
        </Text>
        {Boolean(location.address) && <Text>{location.address}</Text>}
        {way && <Text variant="small">{way.filter(Boolean).join(' · ')}</Text>}
      </Stack>
      {badges.length > 0 && (
        <Stack row wrap gap="xs">
          {badges}
        </Stack>
      )}
    </Stack>
  );
}
