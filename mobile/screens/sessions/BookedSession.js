import { useTranslation } from 'react-i18next';
import { Button, ErrorNote, Figures, Text } from '../../components/kit';
import { useNotices } from '../../context/NoticeContext';
import { useCancelBooking } from '../../hooks/sessions/useSessions';
import { useFormat } from '../../hooks/useFormat';

export function BookedSession({ session }) {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  const { confirm, toast } = useNotices();
  const cancellation = useCancelBooking();
  const { id, start, plannedEnd, leaveBy, amountMinor, currency, place } = session;

  async function cancel() {
    const agreed = await confirm({
      title: t('booking.cancelTitle'),
      message: t('booking.cancelMessage', { place: place.name }),
      confirmLabel: t('booking.cancel'),
      cancelLabel: t('booking.keep'),
      destructive: true,
    });
    // The card is gone by the time this is done, so it cannot wait on the mutation's callback.
    if (agreed)
      cancellation.mutateAsync(id).then(
        () => toast(t('outcome.cancelled')),
        () => {},
      );
  }

  return (
    <>
      <Figures
        figures={[
          { label: t('start.arrive'), value: format.dateTime(start, place.timezone) },
          { label: t('parking.leaveBy'), value: format.dateTime(leaveBy, place.timezone) },
          {
            label: t(plannedEnd ? 'lines.total' : 'lines.atMost'),
            value: format.money(amountMinor, currency),
          },
        ]}
      />
      <Text variant="small" center>
        {t('booking.freeCancellation')}
      </Text>
      <ErrorNote error={cancellation.error} namespace="sessions" />
      <Button
        variant="destructive"
        label={t('booking.cancel')}
        busy={cancellation.isPending}
        onPress={cancel}
      />
    </>
  );
}
