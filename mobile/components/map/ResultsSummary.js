import { cheapestTotals } from '@kerbwise/rules/ranking';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePriceWords } from '../../hooks/map/usePriceWords';
import { useFormat } from '../../hooks/useFormat';
import { colors, space } from '../../utils/theme';
import { Chip, Text } from '../kit';

function headlineOf(lowest, matches) {
  if (lowest.length === 0) return matches.some(({ offer }) => offer) ? 'prices' : 'noPrices';
  return lowest.every(([, minor]) => minor === 0) ? 'free' : 'from';
}

function useWording(comparison, minutes, { listOpen, onToggleList, onClearFilters }) {
  const { t } = useTranslation('map');
  const duration = useFormat().duration(minutes);
  const words = usePriceWords();
  const { matches, total, far, online, error, loading, demo } = comparison;
  const retry = { label: t('actions.retry'), icon: 'refresh', onPress: comparison.retry };
  const say = (key, action) => ({
    title: t(`results.${key}`),
    detail: t(`results.${key}Hint`),
    action,
  });
  const withDemo = (text) => (demo ? `${text} · ${t('demoData')}` : text);

  if (matches.length > 0) {
    const cheapest = matches.filter(({ isCheapest }) => isCheapest).map(({ offer }) => offer);
    const lowest = Object.entries(cheapestTotals(cheapest));
    const amount = lowest
      .map(([currency, totalMinor]) => words.total({ currency, totalMinor, exact: true }))
      .join(' / ');
    return {
      title: t(`results.${headlineOf(lowest, matches)}`, { amount, duration }),
      detail: withDemo(t('results.count', { count: matches.length })),
      action: {
        label: t(listOpen ? 'title' : 'results.list'),
        icon: listOpen ? 'map-outline' : 'format-list-bulleted',
        onPress: onToggleList,
      },
    };
  }
  if (total > 0) return say('filtered', { label: t('filters.clear'), onPress: onClearFilters });
  if (!online) return say('unsaved');
  if (error) return say('failed', retry);
  if (far) return { title: t('results.far'), detail: withDemo(t('results.farHint')) };
  return loading ? { ...say('loading'), busy: true } : say('empty');
}

/** One line on what the map shows, and the one thing to do about it. */
export function ResultsSummary({ comparison, minutes, ...actions }) {
  const { title, detail, action, busy } = useWording(comparison, minutes, actions);
  return (
    <View style={styles.summary}>
      <View role="status" style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text variant="small">{detail}</Text>
      </View>
      {busy && <ActivityIndicator aria-hidden color={colors.brand} />}
      {action && <Chip {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.s,
    paddingLeft: space.l,
    paddingRight: space.m - 2,
  },
  words: { flex: 1, gap: 2 },
  action: { maxWidth: '45%' },
});
