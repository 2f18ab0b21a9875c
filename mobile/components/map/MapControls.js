import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, space } from '../../utils/theme';
import { Chip, Icon, IconButton, Text, Touchable } from '../kit';
import { ArrivalChip } from './ArrivalChip';
import { DurationChip } from './DurationChip';
import { MaxPriceChip } from './MaxPriceChip';

/** The search pill and the filters. `localCurrency` and `timezone` are those of the places in view. */
export const MapControls = memo(function MapControls({
  placeName,
  minutes,
  start,
  filters,
  localCurrency,
  timezone,
  onSearch,
  onLocate,
  onMinutes,
  onStart,
  onFilters,
}) {
  const { t } = useTranslation('map');
  // A limit in another currency than the local one does not apply, so the chip shows none.
  const currency = localCurrency ?? filters.currency;
  const toggle = (name) => ({
    floating: true,
    role: 'checkbox',
    selected: Boolean(filters[name]),
    onPress: () => onFilters({ ...filters, [name]: !filters[name] }),
  });
  return (
    <View style={styles.controls}>
      <View style={styles.searchRow}>
        <Touchable
          aria-label={[t('search.title'), placeName ?? t('search.prompt')].join(': ')}
          style={styles.search}
          onPress={onSearch}
        >
          <Icon name="magnify" />
          <Text
            variant={placeName ? 'strong' : 'row'}
            color={placeName ? 'text' : 'secondary'}
            numberOfLines={1}
            style={styles.place}
          >
            {placeName ?? t('search.prompt')}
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
        <DurationChip floating minutes={minutes} onChange={onMinutes} />
        <ArrivalChip floating start={start} timezone={timezone} onChange={onStart} />
        <Chip icon="leaf" label={t('filters.green')} {...toggle('green')} />
        <Chip icon="flash" label={t('tags.charging')} {...toggle('ev')} />
        <MaxPriceChip
          minor={filters.currency === currency ? filters.maxPriceMinor : null}
          currency={currency}
          onChange={(maxPriceMinor) => onFilters({ ...filters, maxPriceMinor, currency })}
        />
      </ScrollView>
    </View>
  );
});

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
