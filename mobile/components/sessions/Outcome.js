import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { errorText } from '../../utils/i18n';
import { Badge, Button, ErrorNote, Note, Text } from '../kit';

const STATE_TONES = { failed: 'red', cancelled: 'neutral' };

/** Marks a session that never ran, or that is not paid for. */
export function StateBadge({ session: { state, unpaidMinor } }) {
  const { t } = useTranslation('sessions');
  if (unpaidMinor > 0) return <Badge tone="amber" label={t('states.unpaid')} />;
  return state in STATE_TONES && <Badge tone={STATE_TONES[state]} label={t(`states.${state}`)} />;
}

/** Says plainly that a failed or cancelled session covers no car, and why. `named` adds which. */
export function NotParkedNote({ session, named, ...note }) {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  const { state, failure, cancelledBy, plate, place, start } = session;
  const failed = state === 'failed';
  const byHost = cancelledBy === 'host';
  const reason = failed
    ? [t('outcome.failed'), errorText({ code: failure }, { namespace: 'sessions' })]
    : [];
  return (
    <Note
      tone={failed || byHost ? 'red' : 'neutral'}
      title={t(
        failed ? 'outcome.notParked' : byHost ? 'outcome.cancelledByHost' : 'outcome.cancelled',
      )}
      message={[...reason, t('outcome.noCharge')].join(' ')}
      {...note}
    >
      {named && (
        <Text variant="label">
          {[plate, place.name, format.dateTime(start, place.timezone)].join(' · ')}
        </Text>
      )}
    </Note>
  );
}

/** A refusal, with the way out where a full space says when it is next free. */
export function RefusalNote({ error, timezone, onStartAt, ...note }) {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  const { nextFreeAt } = error.body ?? error;
  return (
    <ErrorNote error={error} namespace="sessions" {...note}>
      {Boolean(nextFreeAt && onStartAt) && (
        <Button
          compact
          variant="secondary"
          label={t('start.nextFree', { time: format.moment(nextFreeAt, timezone) })}
          onPress={() => onStartAt(Date.parse(nextFreeAt))}
        />
      )}
    </ErrorNote>
  );
}

/** What came of Confirm, when the car is not parked by it. */
export function ConfirmOutcome({ outcome, ...refusal }) {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  if (outcome.kind === 'failed') return <NotParkedNote role="alert" session={outcome.session} />;
  if (outcome.kind === 'refused')
    return <RefusalNote title={t('outcome.notStarted')} error={outcome.error} {...refusal} />;
  if (outcome.kind === 'unknown') {
    return (
      <Note
        role="alert"
        tone="amber"
        title={t('outcome.unknownTitle')}
        message={t('outcome.unknown')}
      />
    );
  }
  const [before, now] = [outcome.previous, outcome.quote].map(({ totalMinor, currency }) =>
    format.money(totalMinor, currency),
  );
  const message = t(before === now ? 'outcome.termsChanged' : 'outcome.repriced', { before, now });
  return <Note role="alert" tone="amber" title={t('outcome.repricedTitle')} message={message} />;
}
