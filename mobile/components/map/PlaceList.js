import { sortPins } from '@kerbwise/rules/ranking';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStayKg } from '../../hooks/map/useStayKg';
import { space } from '../../utils/theme';
import { Co2Note } from '../climate/Co2Note';
import { ChoiceChips } from '../kit';
import { MapCredits } from './MapCredits';
import { PlaceRow } from './PlaceRow';

const ORDERS = { price: 'tag-outline', distance: 'walk' };
const STAY_AT_THE_TOP = { disabled: true };

export function PlaceList({ comparison: { matches, stale, credits }, minutes, bottom, onOpen }) {
  const { t } = useTranslation('map');
  const kg = useStayKg(minutes);
  const [order, setOrder] = useState('price');
  const rows = useMemo(() => sortPins(matches, order), [matches, order]);
  const renderRow = useCallback(
    ({ item }) => <PlaceRow match={item} kg={kg} grey={stale} onPress={onOpen} />,
    [kg, stale, onOpen],
  );
  return (
    <FlashList
      // A new order starts at the top, and recycled rows would be read out in the old one.
      key={`${order} ${minutes}`}
      testID="place-list"
      data={rows}
      keyExtractor={({ location }) => location.id}
      renderItem={renderRow}
      maintainVisibleContentPosition={STAY_AT_THE_TOP}
      ListHeaderComponent={
        <View style={styles.order}>
          <ChoiceChips
            hideLabel
            label={t('results.order')}
            value={order}
            options={Object.entries(ORDERS).map(([value, icon]) => ({
              value,
              icon,
              label: t(`results.${value}`),
            }))}
            onChange={setOrder}
          />
        </View>
      }
      ListFooterComponent={
        <View style={[styles.foot, { paddingBottom: bottom + space.l }]}>
          {kg !== undefined && rows.some(({ isGreen }) => isGreen) && <Co2Note estimate kg={kg} />}
          <MapCredits credits={credits} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  order: { paddingHorizontal: space.l, paddingBottom: space.m },
  foot: { gap: space.m, padding: space.l },
});
