import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, space } from '../../utils/theme';
import { Chip, Icon, IconButton, Text, Touchable } from '../kit';
import { ArrivalChip } from './ArrivalChip';
import { DurationChip } from './DurationChip';
import { MaxPriceChip } from './MaxPriceChip';

export const CONTROLS_HEIGHT = sizes.field + sizes.touch + 3 * space.s;

/** The search pill and the filters, over the top of the map. `local` is the currency and zone in view. */
export function MapControls({
  destination,
  stay,
  filters,
  local,
  onSearch,
  onLocate,
  onStay,
  onFilters,
}) {
  const { t } = useTranslation('map');
  // A limit is kept while the map is in another currency's country, where it does not apply.
  const currency = local.currency ?? filters.currency;
  const toggle = (name) => ({
    floating: true,
    role: 'checkbox',
    selected: Boolean(filters[name]),
    onPress: () => onFilters({ [name]: !filters[name] }),
  });
  return (
    <View style={styles.controls}>
      <View style={styles.searchRow}>
        <Touchable
          aria-label={[t('search.title'), destination?.name ?? t('search.prompt')].join(': ')}
          style={styles.search}
          onPress={onSearch}
        >
          <Icon name="magnify" />
          <Text
            variant={destination?.name ? 'strong' : 'row'}
            color={destination?.name ? 'text' : 'secondary'}
            numberOfLines={1}
            style={styles.place}
          >
            {destination?.name ?? t('search.prompt')}
          </Text>
        </Touchable>
        <IconButton
          variant="floating"
          icon="crosshairs-gps"
          size={22}
          label={t('locate')}
          onPress={onLocate}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <DurationChip floating minutes={stay.minutes} onChange={(minutes) => onStay({ minutes })} />
        <ArrivalChip
          floating
          start={stay.start}
          timezone={local.timezone}
          onChange={(start) => onStay({ start })}
        />
        <Chip icon="leaf" label={t('filters.green')} {...toggle('green')} />
        <Chip icon="flash" label={t('tags.charging')} {...toggle('ev')} />
        <MaxPriceChip
          minor={filters.currency === currency ? filters.maxPriceMinor : null}
          currency={currency}
          onChange={(maxPriceMinor) => onFilters({ maxPriceMinor, currency })}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { pointerEvents: 'box-none' },
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    marginTop: space.s,
    marginHorizontal: space.m,
  },
  search: {
    flex: 1,
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
    ...shadows.floating,
  },
  place: { flex: 1 },
  chips: { gap: space.s - 2, paddingHorizontal: space.m, paddingVertical: space.s },
});
