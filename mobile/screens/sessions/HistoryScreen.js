import { localDate } from '@kerbwise/rules/time';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  ErrorNote,
  LoadingState,
  Page,
  QueryState,
  Text,
} from '../../components/kit';
import { SessionRow } from '../../components/sessions/SessionRow';
import { useHistory } from '../../hooks/sessions/useSessions';
import { useFormat } from '../../hooks/useFormat';
import { useOpenTab } from '../../hooks/useOpenTab';
import { space } from '../../utils/theme';

/** The sessions, with a heading `{id, month}` wherever the month changes. */
function withMonths(sessions) {
  const rows = [];
  let last;
  for (const session of sessions) {
    const month = localDate(Date.parse(session.start), session.place.timezone).slice(0, 7);
    if (month !== last) rows.push({ id: `before ${session.id}`, month });
    rows.push(session);
    last = month;
  }
  return rows;
}

const keyOf = (row) => row.id;
const kindOf = (row) => (row.month ? 'month' : 'session');

function ListEnd({ history: { error, isFetching, hasNextPage, fetchNextPage, refetch } }) {
  const { t } = useTranslation('sessions');
  if (isFetching) return <LoadingState />;
  return (
    <ErrorNote error={error} title={t('history.incomplete')}>
      <Button
        compact
        variant="secondary"
        label={t('actions.retry')}
        onPress={hasNextPage ? fetchNextPage : refetch}
      />
    </ErrorNote>
  );
}

export function HistoryScreen({ navigation }) {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  const openTab = useOpenTab();
  const history = useHistory();
  const rows = useMemo(() => withMonths(history.data ?? []), [history.data]);
  const openReceipt = useCallback(
    (sessionId) => navigation.navigate('Receipt', { sessionId }),
    [navigation],
  );

  const renderRow = useCallback(
    ({ item }) => (
      <View style={styles.row}>
        {item.month ? (
          <Text variant="heading" role="heading" aria-level={2} style={styles.month}>
            {format.month(`${item.month}-01`, 'UTC')}
          </Text>
        ) : (
          <SessionRow session={item} onOpen={openReceipt} />
        )}
      </View>
    ),
    [format, openReceipt],
  );

  if (rows.length === 0) {
    return (
      <Page grey title={t('history.title')}>
        <QueryState query={history}>
          {() => (
            <EmptyState
              icon="receipt-text-outline"
              title={t('history.emptyTitle')}
              message={t('history.emptyMessage')}
              actionLabel={t('parking.find')}
              onAction={() => openTab('Map')}
            />
          )}
        </QueryState>
      </Page>
    );
  }

  return (
    <Page grey title={t('history.title')}>
      {({ contentStyle }) => (
        <FlashList
          testID="history"
          data={rows}
          renderItem={renderRow}
          keyExtractor={keyOf}
          getItemType={kindOf}
          contentContainerStyle={contentStyle}
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReachedThreshold={3}
          onEndReached={() =>
            history.hasNextPage && history.fetchNextPage({ cancelRefetch: false })
          }
          ListFooterComponent={<ListEnd history={history} />}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.s },
  month: { paddingTop: space.s },
});
