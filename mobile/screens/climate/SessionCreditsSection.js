import { RetiredCreditCard } from '../../components/climate/RetiredCreditCard';
import { Button, ErrorNote, Note, Section } from '../../components/kit';
import { useSessionCredits } from '../../hooks/climate/useClimate';
import { useClimateText } from '../../hooks/climate/useClimateText';

export function SessionCreditsSection({ sessionId }) {
  const { t, say } = useClimateText();
  const { data, error, refetch } = useSessionCredits(sessionId);
  if (data === undefined && error && error.code !== 'offline') {
    return (
      <ErrorNote error={error} title={t('credits')}>
        <Button compact variant="secondary" label={t('actions.retry')} onPress={() => refetch()} />
      </ErrorNote>
    );
  }
  if (!data?.totalKg) return null;
  return (
    <Section title={t('credits')}>
      {data.credits.map((credit) => (
        <RetiredCreditCard key={credit.reference} credit={credit} />
      ))}
      {data.pendingKg > 0 && <Note icon="timer-sand" message={say('pendingKg', data.pendingKg)} />}
    </Section>
  );
}
