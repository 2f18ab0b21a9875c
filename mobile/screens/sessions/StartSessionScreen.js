import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, LoadingState, Page } from '../../components/kit';
import { usePlace } from '../../hooks/parking/usePlace';
import { useVehicles } from '../../hooks/vehicles/useVehicles';
import { StartForm } from './StartForm';

const DEFAULT_MINUTES = 120;

export function StartSessionScreen({ navigation, route }) {
  const { t } = useTranslation('sessions');
  const { locationId, offerId, start } = route.params;
  const minutes = route.params.durationMinutes || DEFAULT_MINUTES;
  const place = usePlace(locationId, { minutes, start });
  const vehicles = useVehicles();
  const offer = place.data?.offers.find(({ id }) => id === offerId);

  // Once shown, the form stays: it may be waiting to hear what came of Confirm.
  const [shown, setShown] = useState(null);
  if (offer && offer !== shown?.offer) setShown({ offer, location: place.data.location });

  if (shown && vehicles.data) {
    return (
      <StartForm {...shown} vehicles={vehicles.data} durationMinutes={minutes} start={start} />
    );
  }

  const failed = [place, vehicles].find((query) => query.error && !query.data);
  const gone = place.data && !shown;
  return (
    <Page title={t('start.title')}>
      {failed && (
        <ErrorState error={failed.error} namespace="sessions" onRetry={() => failed.refetch()} />
      )}
      {!failed && gone && (
        <EmptyState
          icon="tag-off-outline"
          title={t('start.goneTitle')}
          message={t('refusals.offer_gone')}
          actionLabel={t('start.otherOffers')}
          onAction={navigation.goBack}
        />
      )}
      {!failed && !gone && <LoadingState />}
    </Page>
  );
}
