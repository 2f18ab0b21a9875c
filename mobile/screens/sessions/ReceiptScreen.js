import { isOpen } from '@kerbwise/rules/session';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Co2Note } from '../../components/climate/Co2Note';
import {
  Button,
  EmptyState,
  Note,
  Page,
  QueryState,
  Row,
  Rows,
  Section,
  Stack,
  Text,
} from '../../components/kit';
import { NotParkedNote, StateBadge } from '../../components/sessions/Outcome';
import { PlaceHeading } from '../../components/sessions/PlaceHeading';
import { PriceLines } from '../../components/sessions/PriceLines';
import { useClimateText } from '../../hooks/climate/useClimateText';
import { useSession } from '../../hooks/sessions/useSessions';
import { useFormat } from '../../hooks/useFormat';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useShare } from '../../hooks/useShare';
import {
  isReceipt,
  receiptLines,
  receiptRemarks,
  receiptText,
  referenceRows,
  stayRows,
} from '../../utils/sessions/receipt';
import { SessionCreditsSection } from '../climate/SessionCreditsSection';

const DetailSection = ({ title, rows }) => (
  <Section title={title}>
    <Rows>
      {rows.map((row) => (
        <Row key={row.label} accessible {...row} />
      ))}
    </Rows>
  </Section>
);

function Charges({ session }) {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  const { amountMinor, currency, co2Kg, estimatedCo2Kg } = session;
  const remarks = receiptRemarks(session, t, format);
  return (
    <>
      <Text variant="display" color="brand" maxFontSizeMultiplier={1.2}>
        {format.money(amountMinor, currency)}
      </Text>
      {remarks.length > 0 && <Note message={remarks.join(' ')} />}
      <PriceLines lines={receiptLines(session)} currency={currency} totalMinor={amountMinor} />
      {co2Kg > 0 && (
        <Co2Note kg={co2Kg} estimatedKg={estimatedCo2Kg} gramsPerHour={session.co2GramsPerHour} />
      )}
    </>
  );
}

function ShareButtons({ session }) {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  const { share, copy } = useShare();
  const { say, method } = useClimateText(session.co2GramsPerHour);
  const co2Sentence = session.co2Kg > 0 && `${say('figure', session.co2Kg)}. ${method}`;
  const text = receiptText(session, { t, format, co2Sentence });
  return (
    <Stack row wrap gap="s">
      <Button
        variant="secondary"
        icon="content-copy"
        label={t('actions.copy')}
        onPress={() => copy(text)}
        style={styles.action}
      />
      <Button
        icon="share-variant-outline"
        label={t('actions.share')}
        onPress={() => share({ title: t('receipt.title'), text })}
        style={styles.action}
      />
    </Stack>
  );
}

export function ReceiptScreen({ navigation, route }) {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  const openTab = useOpenTab();
  const { sessionId } = route.params;
  const query = useSession(sessionId);

  function content(session) {
    if (isOpen(session)) {
      return (
        <EmptyState
          icon="timer-outline"
          title={t('receipt.notYet')}
          actionLabel={t('receipt.showSession')}
          onAction={() => openTab('Parking', { sessionId })}
        />
      );
    }
    const parked = isReceipt(session);
    return (
      <>
        <PlaceHeading place={session.place} demo={session.demo}>
          <StateBadge session={session} />
        </PlaceHeading>
        {parked ? <Charges session={session} /> : <NotParkedNote session={session} />}
        <DetailSection title={t('receipt.stay')} rows={stayRows(session, t, format)} />
        {parked && (
          <DetailSection title={t('receipt.references')} rows={referenceRows(session, t)} />
        )}
        {parked && session.co2Kg > 0 && <SessionCreditsSection sessionId={sessionId} />}
        {parked && Boolean(session.spaceId) && (
          <Button
            variant="plain"
            icon="flag-outline"
            label={t('parking.report')}
            onPress={() => navigation.navigate('ReportProblem', { sessionId })}
          />
        )}
      </>
    );
  }

  return (
    <Page
      title={t('receipt.title')}
      footer={query.data && isReceipt(query.data) && <ShareButtons session={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query} namespace="sessions">
        {content}
      </QueryState>
    </Page>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: '45%' } });
