import { latestEndMs, longestStayMinutes, priceLines } from '@kerbwise/rules/price';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePriceWords } from '../../hooks/map/usePriceWords';
import { useFormat } from '../../hooks/useFormat';
import { colors, radii, space } from '../../utils/theme';
import { GreenBadge } from '../climate/GreenBadge';
import { Badge, DemoBadge, Icon, Stack, Text, Touchable } from '../kit';

function useRefusalText(offer, stay) {
  const { t } = useTranslation('parking');
  const format = useFormat();
  if (offer.refusal === 'stay_too_long') {
    const longest = longestStayMinutes(offer);
    const key = offer.sampled && longest !== offer.maxStayMinutes ? 'unpublished' : 'stay_too_long';
    return t(`why.${key}`, { duration: format.duration(longest) });
  }
  if (offer.refusal === 'closed') {
    const closesMs = latestEndMs(offer, stay, stay.startMs + stay.seconds * 1000);
    if (closesMs > stay.startMs)
      return t('why.closes', { time: format.moment(closesMs, stay.timezone) });
  }
  return offer.refusal && t(`why.${offer.refusal}`);
}

/** A published price is as old as its source says, or else as old as its import. */
function useSourceText({ providerKind, fetchedAt }, credits = []) {
  const { t } = useTranslation('parking');
  const format = useFormat();
  if (providerKind !== 'published') return null;
  const dated = credits.some(({ date }) => date && fetchedAt.startsWith(date));
  return t(dated ? 'offers.published' : 'offers.imported', { date: format.date(fetchedAt, 'UTC') });
}

/** One provider's total with its lines. `stay` is as the price rule takes it. */
export function OfferCard({
  offer,
  stay,
  location,
  kg,
  cheapest,
  saving,
  selected,
  grey,
  onSelect,
}) {
  const { t } = useTranslation('parking');
  const format = useFormat();
  const words = usePriceWords();
  const refusal = useRefusalText(offer, stay);
  const source = useSourceText(offer, location.credits);
  const money = (minor) => format.money(minor, offer.currency);
  const lines = offer.price ? priceLines(offer.price) : [];
  const details = [
    lines.length > 1 &&
      lines
        .map(({ kind, amountMinor }) => `${t(`lines.${kind}`)} ${money(amountMinor)}`)
        .join(' + '),
    lines.length === 1 && offer.bookable && t('offers.parkingOnly'),
    refusal,
    source,
  ].filter(Boolean);
  const badges = [
    cheapest && <Badge key="cheapest" tone="amber" icon="star" label={t('map:tags.cheapest')} />,
    offer.isGreen && <GreenBadge key="green" kg={offer.price ? kg : undefined} />,
    !offer.bookable && <Badge key="onSite" label={t('map:tags.payOnSite')} />,
    offer.zoneCode && <Badge key="zone" label={t('offers.zone', { code: offer.zoneCode })} />,
    // A made-up place says so once, in its heading.
    offer.demo && !location.demo && <DemoBadge key="demo" />,
  ].filter(Boolean);

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      style={[styles.card, selected && styles.selected]}
      onPress={onSelect}
    >
      <Icon
        name={selected ? 'radiobox-marked' : 'radiobox-blank'}
        color={selected ? 'brand' : 'secondary'}
      />
      <Stack grow gap="xs">
        <View style={styles.top}>
          <Text variant="strong" style={styles.name}>
            {words.provider(offer)}
          </Text>
          <Text
            variant={offer.price ? 'figure' : 'label'}
            color={grey || !offer.price ? 'offline' : 'brand'}
            style={styles.total}
          >
            {words.total(offer)}
          </Text>
        </View>
        {details.map((detail) => (
          <Text key={detail} variant="small">
            {detail}
          </Text>
        ))}
        {saving && (
          <Text variant="label" color="amberText">
            {t(saving.against.bookable ? 'offers.saves' : 'offers.savesOnSite', {
              amount: money(saving.minor),
              name: words.provider(saving.against),
            })}
          </Text>
        )}
        {badges.length > 0 && (
          <Stack row wrap gap="xs" style={styles.badges}>
            {badges}
          </Stack>
        )}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: space.s,
    padding: space.m,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.field,
  },
  selected: { borderColor: colors.brand },
  top: { flexDirection: 'row', alignItems: 'baseline', gap: space.s },
  name: { flex: 1 },
  total: { maxWidth: '55%', textAlign: 'right' },
  badges: { marginTop: 2 },
});
