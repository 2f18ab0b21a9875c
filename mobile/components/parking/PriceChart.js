import { priceCurve } from '@kerbwise/rules/priceCurve';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePriceWords } from '../../hooks/map/usePriceWords';
import { useFormat } from '../../hooks/useFormat';
import { colors, radii, seriesColors, space } from '../../utils/theme';
import { Section, Stack, Text, Touchable } from '../kit';
import { PLOT_HEIGHT, ChartLines } from './ChartLines';

/** The series with the lowest total at a stop, if any has one. */
const lowestAt = (series, i) =>
  series.filter(({ totals }) => totals[i] !== null).sort((a, b) => a.totals[i] - b.totals[i])[0];

/** Each provider's total against the length of the stay. A tap on a column chooses its duration. */
export function PriceChart({ offers, stay, onMinutes }) {
  const { t } = useTranslation('parking');
  const format = useFormat();
  const words = usePriceWords();
  const [leader] = offers;
  const { stops, series, shorter, longer } = useMemo(() => {
    const curve = priceCurve(
      offers.filter(({ currency }) => currency === offers[0].currency),
      stay,
    );
    const drawn = curve.series.slice(0, seriesColors.length);
    return { ...curve, series: drawn.map((one, i) => ({ ...one, color: seriesColors[i] })) };
  }, [offers, stay]);
  const highest = Math.max(...series.flatMap(({ totals }) => totals));
  if (!(highest > 0)) return null;

  const money = (minor) => format.money(minor, leader.currency);
  const turn = (key, found) =>
    found && (
      <Text>
        {t(`chart.${key}`, {
          duration: format.duration(found.minutes),
          name: words.provider(found.offer),
          leader: words.provider(leader),
        })}
      </Text>
    );

  function column(minutes, i) {
    const lowest = lowestAt(series, i);
    const chosen = minutes * 60 === stay.seconds;
    const best =
      lowest &&
      `${words.provider(lowest.offer)}, ${words.total({ ...lowest.offer, ...lowest.prices[i] })}`;
    return (
      <Touchable
        key={minutes}
        aria-label={[format.duration(minutes), best].filter(Boolean).join(': ')}
        style={[styles.column, chosen && styles.chosen]}
        onPress={() => onMinutes(minutes)}
      >
        {series.length > 1 && <View style={[styles.strip, { backgroundColor: lowest?.color }]} />}
        <Text
          variant="caption"
          color={chosen ? 'brand' : 'secondary'}
          center
          maxFontSizeMultiplier={1.1}
        >
          {format.duration(minutes).replaceAll('\u00a0', ' ')}
        </Text>
      </Touchable>
    );
  }

  return (
    <Section title={t('chart.heading')}>
      {turn('shorter', shorter)}
      {turn('longer', longer)}
      <Text variant="caption">{money(highest)}</Text>
      <View style={styles.columns}>
        {stops.map(column)}
        <ChartLines series={series} highest={highest} />
      </View>
      {series.length > 1 && (
        <>
          <Stack row wrap gap="s">
            {series.map(({ offer, color }) => (
              <Stack key={offer.id} row gap="xs" style={styles.key}>
                <View style={[styles.swatch, { backgroundColor: color }]} />
                <Text variant="label" style={styles.name}>
                  {words.provider(offer)}
                </Text>
              </Stack>
            ))}
          </Stack>
          <Text variant="caption">{t('chart.hint')}</Text>
        </>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: {
    flex: 1,
    gap: space.xs,
    paddingTop: PLOT_HEIGHT + space.s,
    paddingBottom: space.xs,
    borderBottomLeftRadius: radii.list,
    borderBottomRightRadius: radii.list,
  },
  chosen: { backgroundColor: colors.brand8 },
  strip: { height: 5, marginHorizontal: 2, borderRadius: radii.pill },
  key: { maxWidth: '100%', marginRight: space.xs },
  name: { flexShrink: 1 },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
});
