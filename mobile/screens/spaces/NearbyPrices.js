import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { listOffersForAnHour } from '../../api/spaces';
import { DemoBadge, Figures, Stack, Text } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';
import { priceSpread } from '../../utils/spaces/prices';

const RADIUS_M = 1000;

/** Only a help with pricing, so it shows nothing while loading or offline. */
export function NearbyPrices({ pin, ownLocationId }) {
  const { t } = useTranslation('spaces');
  const format = useFormat();
  const { lat, lng, currency } = pin;
  const { data } = useQuery({
    queryKey: ['spaces', 'nearby-prices', lat, lng],
    queryFn: () => listOffersForAnHour(pin, RADIUS_M),
  });
  if (!data) return null;

  const distance = format.distance(RADIUS_M);
  const spread = priceSpread(data, { currency, ownLocationId });
  if (!spread) return <Text variant="small">{t('nearby.none', { distance })}</Text>;
  const names = spread.lowest === spread.highest ? ['typical'] : ['lowest', 'typical', 'highest'];
  return (
    <Stack gap="xs">
      <Text variant="label">{t('nearby.title', { count: spread.count, distance })}</Text>
      <Figures
        figures={names.map((name) => ({
          label: t(`nearby.${name}`),
          value: format.money(spread[name], currency),
        }))}
      />
      {spread.demo && <DemoBadge />}
    </Stack>
  );
}
