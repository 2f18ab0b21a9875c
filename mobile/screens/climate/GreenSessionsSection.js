import { useNavigation } from '@react-navigation/native';
import { Button, QueryState, Row, Rows, Section } from '../../components/kit';
import { useGreenSessions } from '../../hooks/climate/useClimate';
import { useClimateText } from '../../hooks/climate/useClimateText';

/** Each session with its batches. Its receipt has the whole record and the registry's link. */
export function GreenSessionsSection() {
  const { t, format } = useClimateText();
  const navigation = useNavigation();
  const query = useGreenSessions();
  const detailOf = ({ endedOn, credits, pendingKg }) =>
    [
      format.date(endedOn, 'UTC'),
      ...credits.map(({ reference, serialRange }) => `${reference} · ${serialRange}`),
      ...(pendingKg > 0 ? [`${t('pending')}: ${format.kg(pendingKg)}`] : []),
    ].join('\n');
  return (
    <Section title={t('sessions')}>
      <QueryState query={query}>
        {(sessions) => (
          <Rows>
            {sessions.map(({ sessionId, ...session }) => (
              <Row
                key={sessionId}
                label={session.placeName}
                detail={detailOf(session)}
                value={format.kg(session.totalKg)}
                onPress={() => navigation.navigate('Receipt', { sessionId })}
              />
            ))}
          </Rows>
        )}
      </QueryState>
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label={t('more')}
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Section>
  );
}
