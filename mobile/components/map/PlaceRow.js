import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePriceWords } from '../../hooks/map/usePriceWords';
import { useFormat } from '../../hooks/useFormat';
import { isWalkable, walkMinutes } from '../../utils/map/walking';
import { colors, space } from '../../utils/theme';
import { GreenBadge } from '../climate/GreenBadge';
import { Badge, Stack, Text, Touchable } from '../kit';

/** One place in the list. `kg` is the CO₂ figure of the stay, should its offer be Green. */
export const PlaceRow = memo(function PlaceRow({ match, kg, grey, onPress }) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const words = usePriceWords();
  const { location, offer, offers } = match;
  const way = isWalkable(location.distanceM)
    ? t('walk', { minutes: walkMinutes(location.distanceM) })
    : format.distance(location.distanceM);
  const sellers =
    offers.length > 1
      ? t('tags.providers', { count: offers.length })
      : offers[0] && words.provider(offers[0]);
  const badges = [
    match.isCheapest && (
      <Badge key="cheapest" tone="amber" icon="star" label={t('tags.cheapest')} />
    ),
    match.isGreen && <GreenBadge key="green" kg={kg} />,
    match.isPrivate && <Badge key="private" tone="brand" icon="home" label={t('tags.private')} />,
    location.hasEvCharging && <Badge key="charging" icon="flash" label={t('tags.charging')} />,
    location.customersOnly && <Badge key="customers" label={t('tags.customers')} />,
    offer && !offer.bookable && <Badge key="onSite" label={t('tags.payOnSite')} />,
  ].filter(Boolean);

  return (
    <Touchable style={styles.row} onPress={() => onPress(location.id)}>
      <View style={styles.top}>
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={2}>
            {location.name}
          </Text>
          <Text variant="small">
            {[way, sellers, offer?.demo && t('demoData')].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <Text
          variant={offer ? 'figure' : 'small'}
          color={grey ? 'offline' : undefined}
          style={styles.price}
        >
          {words.total(offer ?? offers[0])}
        </Text>
      </View>
      {badges.length > 0 && (
        <Stack row wrap gap="xs">
          {badges}
        </Stack>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    gap: space.s - 2,
    paddingVertical: space.m,
    marginHorizontal: space.l,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
  },
  top: { flexDirection: 'row', gap: space.m },
  words: { flex: 1, gap: 2 },
  price: { maxWidth: '45%', textAlign: 'right' },
});
