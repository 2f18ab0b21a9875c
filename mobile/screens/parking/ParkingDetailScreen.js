import { sortOffers } from '@kerbwise/rules/ranking';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Page, QueryState } from '../../components/kit';
import { ParkFooter } from '../../components/parking/ParkFooter';
import { useNotices } from '../../context/NoticeContext';
import { usePosition } from '../../context/PositionContext';
import { useStay } from '../../hooks/map/useStay';
import { usePlace } from '../../hooks/parking/usePlace';
import { useFormat } from '../../hooks/useFormat';
import { useOnline } from '../../hooks/useOnline';
import { DEFAULT_MINUTES, isDuration } from '../../utils/map/duration';
import { offersFor } from '../../utils/map/places';
import { isPoint } from '../../utils/map/view';
import { directionsUrl } from '../../utils/parking/directions';
import { chosenOffer } from '../../utils/parking/offers';
import { PlaceComparison } from './PlaceComparison';

export function ParkingDetailScreen({ navigation, route: { params } }) {
  const { t } = useTranslation('parking');
  const format = useFormat();
  const { toast } = useNotices();
  const { position } = usePosition();
  const { locationId, durationMinutes, start } = params;
  const stay = useStay(isDuration(durationMinutes) ? durationMinutes : DEFAULT_MINUTES, start);
  const query = usePlace(locationId, stay);
  const place = query.data;
  const stale = !useOnline() || Boolean(query.error);
  const offers = useMemo(
    () => (place ? sortOffers(offersFor(place, stay, stale ? null : stay.nowMs)) : []),
    [place, stay, stale],
  );
  const [chosenId, setChosenId] = useState(null);
  const chosen = chosenOffer(offers, chosenId);

  const openDirections = () =>
    Linking.openURL(directionsUrl(place.location)).catch(() => toast(t('noMaps')));

  const park = () =>
    navigation.navigate('StartSession', {
      locationId,
      offerId: chosen.id,
      durationMinutes: stay.minutes,
      // Only a host's space can be booked ahead.
      ...(stay.start && chosen.providerKind === 'private' && { start: stay.start }),
    });

  return (
    <Page
      title={t('title')}
      onRefresh={query.refetch}
      offlineBanner={Boolean(place) && t('map:notes.offline', { age: format.ago(place.seenAt) })}
      footer={
        place && (
          <ParkFooter
            offer={chosen}
            later={Boolean(stay.start)}
            onPark={park}
            onDirections={openDirections}
          />
        )
      }
    >
      <QueryState query={query}>
        {() => (
          <PlaceComparison
            place={place}
            offers={offers}
            chosen={chosen}
            stay={stay}
            stale={stale}
            from={
              isPoint(params.from) ? params.from : position && { ...position, kind: 'position' }
            }
            onChoose={setChosenId}
            onChange={(change) => navigation.setParams(change)}
            onOpen={(id) => navigation.push('ParkingDetail', { ...params, locationId: id })}
          />
        )}
      </QueryState>
    </Page>
  );
}
