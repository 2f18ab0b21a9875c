import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Co2Note } from '../../components/climate/Co2Note';
import { Note, Stack } from '../../components/kit';
import { ArrivalChip } from '../../components/map/ArrivalChip';
import { DurationChip } from '../../components/map/DurationChip';
import { AlternativeHints } from '../../components/parking/AlternativeHints';
import { OfferList } from '../../components/parking/OfferList';
import { PlaceFacts } from '../../components/parking/PlaceFacts';
import { PlaceHeading } from '../../components/parking/PlaceHeading';
import { PriceChart } from '../../components/parking/PriceChart';
import { TariffSection } from '../../components/parking/TariffSection';
import { useStayKg } from '../../hooks/map/useStayKg';
import { useAlternatives } from '../../hooks/parking/useAlternatives';
import { stayAt } from '../../utils/map/places';
import { SpaceInfoSection } from '../spaces/SpaceInfoSection';

/** The body of Parking detail. `onChange` takes a new `durationMinutes` or `start`. */
export function PlaceComparison({
  place,
  offers,
  chosen,
  stay,
  stale,
  from,
  onChoose,
  onChange,
  onOpen,
}) {
  const { t } = useTranslation('map');
  const { location, unavailableProviders = [] } = place;
  const kg = useStayKg(stay.minutes);
  const here = useMemo(() => stayAt(location, stay), [location, stay]);
  const alternatives = useAlternatives(
    place,
    stale ? undefined : offers.find(({ price }) => price),
    stay,
  );
  const setMinutes = (durationMinutes) => onChange({ durationMinutes });
  const follow = ({ location: { id }, offer }) =>
    id === location.id ? onChoose(offer.id) : onOpen(id);

  return (
    <>
      <PlaceHeading location={location} from={from} />
      {offers.length > 0 && (
        <Stack row wrap gap="s">
          <DurationChip minutes={stay.minutes} onChange={setMinutes} />
          <ArrivalChip
            start={stay.start}
            timezone={location.timezone}
            onChange={(start) => onChange({ start })}
          />
        </Stack>
      )}
      {unavailableProviders.length > 0 && (
        <Note
          tone="amber"
          message={t('notes.partial', { names: unavailableProviders.join(', ') })}
        />
      )}
      <OfferList
        location={location}
        offers={offers}
        chosen={chosen}
        stay={here}
        kg={kg}
        grey={stale}
        onChoose={onChoose}
      />
      <AlternativeHints {...alternatives} hereId={location.id} onFollow={follow} />
      {kg !== undefined && offers.some(({ isGreen, price }) => isGreen && price) && (
        <Co2Note estimate kg={kg} />
      )}
      {Boolean(location.spaceId) && <SpaceInfoSection spaceId={location.spaceId} />}
      {offers.length > 0 && <PriceChart offers={offers} stay={here} onMinutes={setMinutes} />}
      {chosen && <TariffSection offer={chosen} />}
      <PlaceFacts location={location} offer={chosen} nowMs={stay.nowMs} />
    </>
  );
}
