import { DAY_MS } from '@kerbwise/rules/time';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  Note,
  Page,
  QueryState,
  Row,
  Rows,
  Section,
} from '../../components/kit';
import { NotParkedNote } from '../../components/sessions/Outcome';
import { SessionRow } from '../../components/sessions/SessionRow';
import { useReminderPermission } from '../../hooks/sessions/useReminders';
import { useOpenSessions, useRecentSessions } from '../../hooks/sessions/useSessions';
import { useQueuedStops, useStopActions } from '../../hooks/sessions/useStops';
import { useServerConfig } from '../../hooks/useServerConfig';
import { serverNow } from '../../utils/clock';
import { inOrderOfNeed, isBooking } from '../../utils/sessions/phase';
import { OpenSessionCard } from './OpenSessionCard';
import { UnpaidBalance } from './UnpaidBalance';

const RECENT_SHOWN = 3;

/** A stay that the driver counted on and lost: its host cancelled it, or it failed after Confirm. */
function isBadNews(session, askedId) {
  const lost =
    session.cancelledBy === 'host' ||
    (session.state === 'failed' && (session.id === askedId || isBooking(session)));
  return lost && session.state !== 'ended' && Date.parse(session.start) > serverNow() - DAY_MS;
}

export function ParkingScreen({ navigation, route }) {
  const { t } = useTranslation('sessions');
  const sessionId = route.params?.sessionId;
  const open = useOpenSessions();
  const recent = useRecentSessions();
  const stops = useQueuedStops();
  const { stop } = useStopActions();
  const { blocked } = useReminderPermission();
  const { sandboxControls } = useServerConfig();
  const scrollRef = useRef(null);
  const past = recent.data?.items ?? [];
  const openReceipt = (id) => navigation.navigate('Receipt', { sessionId: id });

  useEffect(() => void scrollRef.current?.scrollTo({ y: 0, animated: false }), [route.params]);

  async function onStop(session) {
    if ((await stop(session)) && navigation.isFocused()) openReceipt(session.id);
  }

  const cards = (sessions) =>
    sessions.length === 0 ? (
      <EmptyState
        icon="parking"
        title={t('parking.emptyTitle')}
        message={t('parking.emptyMessage')}
        actionLabel={t('parking.find')}
        onAction={() => navigation.navigate('Map')}
      />
    ) : (
      inOrderOfNeed(sessions, sessionId).map((session) => (
        <OpenSessionCard
          key={session.id}
          session={session}
          stop={stops.find((queued) => queued.sessionId === session.id)}
          onStop={onStop}
        />
      ))
    );

  return (
    <Page
      grey
      scrollRef={scrollRef}
      onRefresh={() => Promise.all([open.refetch(), recent.refetch()])}
      action={
        sandboxControls && (
          <IconButton
            icon="flask-outline"
            color="wordmark"
            label={t('sandbox:title')}
            onPress={() => navigation.navigate('Sandbox')}
          />
        )
      }
    >
      <UnpaidBalance />
      {past
        .filter((session) => isBadNews(session, sessionId))
        .map((session) => (
          <NotParkedNote key={session.id} session={session} named />
        ))}
      {stops && <QueryState query={open}>{cards}</QueryState>}
      {blocked && (
        <Note tone="amber" icon="bell-off-outline" message={t('reminder.blocked')}>
          <Button
            compact
            variant="secondary"
            label={t('reminder.settings')}
            onPress={Linking.openSettings}
          />
        </Note>
      )}
      {past.length > 0 && (
        <Section title={t('parking.recent')}>
          {past.slice(0, RECENT_SHOWN).map((session) => (
            <SessionRow key={session.id} session={session} onOpen={openReceipt} />
          ))}
        </Section>
      )}
      <Card style={{ paddingVertical: 0 }}>
        <Rows>
          <Row
            icon="history"
            label={t('history.title')}
            onPress={() => navigation.navigate('History')}
          />
          <Row
            icon="car-outline"
            label={t('vehicles:title')}
            onPress={() => navigation.navigate('Vehicles')}
          />
        </Rows>
      </Card>
    </Page>
  );
}
