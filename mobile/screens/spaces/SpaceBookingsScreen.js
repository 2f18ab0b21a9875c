import { isOpen } from '@kerbwise/rules/session';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { cancelBooking } from '../../api/spaces';
import { EmptyState, Page, QueryState, Stack, Text, TextField } from '../../components/kit';
import { BookingRow } from '../../components/spaces/BookingRow';
import { useNotices } from '../../context/NoticeContext';
import { useBookings } from '../../hooks/spaces/useBookings';
import { useRefetchOnNews, useSeenNews } from '../../hooks/spaces/useHostNews';
import { useOwnSpaces, useSpaceChange } from '../../hooks/spaces/useOwnSpaces';
import { errorText } from '../../utils/i18n';
import { space as spacing } from '../../utils/theme';
import { SpaceClimateTotal } from '../climate/SpaceClimateTotal';

const headed = (heading, bookings) =>
  bookings.length > 0 ? [{ id: heading, heading }, ...bookings] : [];

const rowsOf = (bookings) => [
  ...headed('upcoming', bookings.filter(isOpen)),
  ...headed(
    'past',
    bookings.filter((booking) => !isOpen(booking)),
  ),
];

export function SpaceBookingsScreen({ route }) {
  const { spaceId } = route.params;
  const { t } = useTranslation('spaces');
  const { toast, confirm, inform } = useNotices();
  const [plate, setPlate] = useState('');
  const space = useOwnSpaces().data?.find(({ id }) => id === spaceId);
  const query = useBookings(spaceId, plate.trim());
  const cancelling = useSpaceChange((sessionId) => cancelBooking(spaceId, sessionId));
  const news = useSeenNews(useCallback((item) => item.spaceId === spaceId, [spaceId]));
  useRefetchOnNews(query.refetch);

  async function cancel(booking) {
    const kind = booking.state === 'active' ? 'end' : 'cancel';
    const agreed = await confirm({
      title: t(`bookings.${kind}Title`, { plate: booking.plate }),
      message: t(`bookings.${kind}Message`),
      confirmLabel: t(`bookings.${kind}`),
      cancelLabel: t('bookings.keep'),
      destructive: true,
    });
    if (!agreed) return;
    await cancelling.mutateAsync(booking.id).then(
      () => toast(t('bookings.cancelled')),
      (error) =>
        inform({ title: t('steps.failed'), message: errorText(error, { namespace: 'spaces' }) }),
    );
  }

  const renderRow = ({ item }) =>
    item.heading ? (
      <Text variant="heading" role="heading" aria-level={2} style={styles.heading}>
        {t(`bookings.${item.heading}`)}
      </Text>
    ) : (
      <BookingRow
        booking={item}
        timezone={space?.timezone}
        isNew={news.some(({ sessionId }) => sessionId === item.id)}
        busy={cancelling.isPending && cancelling.variables === item.id}
        onCancel={() => cancel(item)}
      />
    );

  const nothing = plate ? 'noMatch' : 'empty';
  const top = (
    <Stack>
      {space && <Text variant="title">{space.title}</Text>}
      <SpaceClimateTotal spaceId={spaceId} />
      <TextField
        hideLabel
        icon="magnify"
        label={t('bookings.search')}
        placeholder={t('bookings.search')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={20}
        value={plate}
        onChangeText={setPlate}
      />
      <QueryState query={query}>
        {(bookings) =>
          bookings.length === 0 && (
            <EmptyState
              icon={plate ? 'car-search-outline' : 'calendar-blank-outline'}
              title={t(`bookings.${nothing}Title`)}
              message={t(`bookings.${nothing}Message`)}
            />
          )
        }
      </QueryState>
    </Stack>
  );

  return (
    <Page title={t('bookings.title')}>
      {({ contentStyle }) => (
        <FlashList
          data={rowsOf(query.data ?? [])}
          keyExtractor={({ id }) => id}
          getItemType={({ heading }) => (heading ? 'heading' : 'booking')}
          renderItem={renderRow}
          ListHeaderComponent={top}
          onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={contentStyle}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.gutter, marginBottom: spacing.s },
});
