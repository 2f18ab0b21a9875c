import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { BreakdownRows } from '../../components/earnings/BreakdownRows';
import { LineRow } from '../../components/earnings/LineRow';
import { PayoutNote } from '../../components/earnings/PayoutNote';
import {
  Button,
  Divider,
  ErrorNote,
  LoadingState,
  Page,
  QueryState,
  Section,
  Stack,
  Text,
} from '../../components/kit';
import { useBreakdown, useLines } from '../../hooks/earnings/useEarnings';
import { useFormat } from '../../hooks/useFormat';
import { periodText } from '../../utils/earnings/payouts';

function Summary({ payout, onOpenAccount }) {
  const { t } = useTranslation('earnings');
  const format = useFormat();
  const { id, breakdown, currency } = payout;
  return (
    <Stack gap="l">
      <Stack gap="xs">
        <Text variant="display" color="brand" center>
          {format.money(breakdown.netMinor, currency)}
        </Text>
        <Text color="secondary" center>
          {id ? periodText(payout, format) : t('breakdown.accrued')}
        </Text>
      </Stack>
      {id && <PayoutNote payout={payout} onOpenAccount={onOpenAccount} />}
      <Section title={t('breakdown.title')}>
        <BreakdownRows breakdown={breakdown} currency={currency} />
      </Section>
      <Section title={t('lines.title')} />
    </Stack>
  );
}

function EndOfLines({ lines }) {
  const { t } = useTranslation('earnings');
  if (lines.isLoading || lines.isFetchingNextPage) return <LoadingState />;
  if (lines.error && (lines.hasNextPage || !lines.data)) {
    const retry = () => (lines.data ? lines.fetchNextPage() : lines.refetch());
    return (
      <ErrorNote error={lines.error}>
        <Button compact variant="secondary" label={t('actions.retry')} onPress={retry} />
      </ErrorNote>
    );
  }
  return lines.data?.length === 0 && <Text color="secondary">{t('lines.none')}</Text>;
}

/** A payout, or with only a `currency` what will go into the next one. */
export function PayoutScreen({ navigation, route: { params } }) {
  const { t } = useTranslation('earnings');
  const query = useBreakdown(params);
  const lines = useLines(params);
  const title = t(params.payoutId ? 'payouts.one' : 'accrued');
  const summary = (
    <QueryState query={query} namespace="earnings">
      {(payout) => (
        <Summary payout={payout} onOpenAccount={() => navigation.navigate('BankAccount')} />
      )}
    </QueryState>
  );
  if (!query.data) return <Page title={title}>{summary}</Page>;

  const loadMore = () => lines.hasNextPage && !lines.isFetching && lines.fetchNextPage();
  return (
    <Page title={title}>
      {({ contentStyle }) => (
        <FlashList
          tabIndex={0}
          data={lines.data ?? []}
          keyExtractor={(line) => String(line.id)}
          renderItem={({ item }) => <LineRow line={item} currency={query.data.currency} />}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={summary}
          ListFooterComponent={<EndOfLines lines={lines} />}
          contentContainerStyle={contentStyle}
          onEndReached={loadMore}
        />
      )}
    </Page>
  );
}
