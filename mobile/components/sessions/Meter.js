import { REMINDER_LEAD_MS, nextPriceStep, runningCost } from '@kerbwise/rules/session';
import { MINUTE_MS } from '@kerbwise/rules/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { colors, radii } from '../../utils/theme';
import { Figures, Stack, Text } from '../kit';

/** The timer of a running session, its cost so far, its end, and when the price next steps up. */
export function Meter({ session, nowMs }) {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  const { currency, plannedEnd, leaveBy, spaceId, place } = session;
  const elapsedMs = Math.max(0, nowMs - Date.parse(session.start));
  const leftMs = Date.parse(leaveBy) - nowMs;
  const ending = leftMs <= REMINDER_LEAD_MS;
  const step = nextPriceStep(session, nowMs);
  const endLabel = plannedEnd ? 'parking.ends' : spaceId ? 'parking.leaveBy' : 'parking.latestEnd';
  const zone = format.zoneName(leaveBy, place.timezone);

  return (
    <Stack>
      <Text role="timer" variant="display" center maxFontSizeMultiplier={1.3}>
        {format.timer(elapsedMs)}
      </Text>
      {(Boolean(plannedEnd) || ending) && (
        <Stack gap="xs">
          <View style={styles.track}>
            <View
              style={[
                styles.elapsed,
                ending && styles.ending,
                { width: `${(100 * elapsedMs) / (elapsedMs + leftMs)}%` },
              ]}
            />
          </View>
          <Text variant="small" color={ending ? 'amberText' : 'secondary'} center>
            {t('parking.left', { duration: format.duration(Math.ceil(leftMs / MINUTE_MS)) })}
          </Text>
        </Stack>
      )}
      <Figures
        figures={[
          {
            label: t('parking.costSoFar'),
            value: format.money(runningCost(session, nowMs).totalMinor, currency),
          },
          {
            label: zone ? `${t(endLabel)} (${zone})` : t(endLabel),
            value: format.bareMoment(leaveBy, place.timezone),
          },
        ]}
      />
      <Text variant="small" center>
        {step
          ? t('parking.nextStep', {
              amount: format.money(step.totalMinor, currency),
              time: format.bareMoment(step.atMs, place.timezone),
            })
          : t('parking.noNextStep')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.brand12,
  },
  elapsed: { height: '100%', backgroundColor: colors.brand },
  ending: { backgroundColor: colors.amber },
});
