import { runningCost, stopEndMs } from '@kerbwise/rules/session';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { GreenBadge } from '../../components/climate/GreenBadge';
import { Badge, Button, Card, Note, Stack, Text } from '../../components/kit';
import { PlaceHeading } from '../../components/sessions/PlaceHeading';
import { Plate } from '../../components/vehicles/Plate';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { phaseOf } from '../../utils/sessions/phase';
import { providerLabel } from '../../utils/sessions/receipt';
import { BookedSession } from './BookedSession';
import { RunningSession } from './RunningSession';

const PHASE_TONES = {
  confirming: 'amber',
  booked: 'brand',
  running: 'green',
  stopped: 'neutral',
  over: 'neutral',
};

/** A stay that has ended on the phone, and whose receipt has yet to come. */
function EndedNote({ session, phase, endMs }) {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  const time = format.moment(stopEndMs(session, endMs, endMs), session.place.timezone);
  const amount = format.money(runningCost(session, endMs).totalMinor, session.currency);
  return (
    <Note
      role="status"
      icon="check-circle-outline"
      title={t(`parking.${phase}Title`, { time })}
      message={t(`parking.${phase}`, { amount })}
    />
  );
}

export function OpenSessionCard({ session, stop, onStop }) {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  const navigation = useNavigation();
  const nowMs = useNow();
  const { id, place, plate, accessNotes, spaceId, state } = session;
  const phase = phaseOf(session, nowMs, stop);

  return (
    <Card role="group" aria-label={`${plate}, ${place.name}`}>
      <PlaceHeading place={place} demo={session.demo}>
        <Badge tone={PHASE_TONES[phase]} label={t(`states.${phase}`)} />
        {session.isGreen && <GreenBadge />}
        {session.charge && <Badge tone="brand" icon="ev-station" label={t('lines.ev')} />}
      </PlaceHeading>
      <Stack row wrap spread>
        <Plate plate={plate} country={session.vehicleCountry} />
        <Text variant="strong">
          {place.zoneCode
            ? t('parking.zone', { code: place.zoneCode })
            : providerLabel(place.providerName, session.spaceId, t)}
        </Text>
      </Stack>
      {session.paymentRefused && !stop && (
        <Note
          tone="amber"
          message={t(state === 'pending' ? 'parking.holdRefusedBooking' : 'parking.holdRefused', {
            time: format.moment(
              state === 'pending' ? session.start : session.coveredUntil,
              place.timezone,
            ),
          })}
        />
      )}
      {phase === 'confirming' && (
        <Note tone="amber" title={t('outcome.unknownTitle')} message={t('parking.confirming')} />
      )}
      {phase === 'booked' && <BookedSession session={session} />}
      {phase === 'running' && <RunningSession session={session} nowMs={nowMs} onStop={onStop} />}
      {['stopped', 'over'].includes(phase) && (
        <EndedNote
          session={session}
          phase={phase}
          endMs={stop ? Date.parse(stop.endedAt) : nowMs}
        />
      )}
      {Boolean(accessNotes) && (
        <Note icon="key-outline" title={t('parking.accessNotes')} message={accessNotes} />
      )}
      {Boolean(spaceId) && (
        <Button
          compact
          variant="plain"
          icon="flag-outline"
          label={t('parking.report')}
          onPress={() => navigation.navigate('ReportProblem', { sessionId: id })}
        />
      )}
    </Card>
  );
}
