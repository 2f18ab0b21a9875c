import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GreenBadge } from '../../components/climate/GreenBadge';
import { Badge, Button, CheckboxRow, LoadingState, Page, Stack, Text } from '../../components/kit';
import { ConfirmOutcome, RefusalNote } from '../../components/sessions/Outcome';
import { PlaceHeading } from '../../components/sessions/PlaceHeading';
import { QuoteSummary } from '../../components/sessions/QuoteSummary';
import { SignCheck } from '../../components/sessions/SignCheck';
import { StayFields } from '../../components/sessions/StayFields';
import { useConfirm } from '../../hooks/sessions/useConfirm';
import { useLikelyVehicle } from '../../hooks/sessions/useLikelyVehicle';
import { useQuote } from '../../hooks/sessions/useQuote';
import { useStay } from '../../hooks/sessions/useStay';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useOnline } from '../../hooks/useOnline';
import { useOpenTab } from '../../hooks/useOpenTab';
import { providerLabel } from '../../utils/sessions/receipt';
import { UnpaidBalance } from './UnpaidBalance';
import { NEW_VEHICLE, VehicleChoice } from './VehicleChoice';

/** What Confirm agrees to, kept in sight above the button. */
function Bottomline({ vehicle, quote: { plannedEnd, totalMinor, currency }, timezone }) {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  const until = plannedEnd
    ? t('start.until', { time: format.moment(plannedEnd, timezone) })
    : t('start.openEnded');
  return (
    <Stack row accessible>
      <Stack grow>
        <Text variant="label">{[vehicle?.plate, until].filter(Boolean).join(' · ')}</Text>
      </Stack>
      <Text variant="figure">{format.money(totalMinor, currency)}</Text>
    </Stack>
  );
}

export function StartForm({ location, offer, vehicles, durationMinutes, start }) {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  const online = useOnline();
  const openTab = useOpenTab();
  const { timezone } = location;
  const schedulable = offer.providerKind === 'private';
  const stay = useStay({ durationMinutes, start, schedulable, nowMs: useNow(15_000) });
  const [charge, setCharge] = useState(false);

  const { parkedIds, guessId } = useLikelyVehicle(vehicles);
  const [chosenId, setChosenId] = useState();
  const vehicle = vehicles.find(({ id }) => id === (chosenId ?? guessId));

  const request = { offerId: offer.id, ...stay.request, charge };
  const possible = !stay.startPassed && !stay.endsTooEarly;
  const quoting = useQuote(request, possible);
  const trouble =
    possible && quoting.error?.code !== 'offline' && (quoting.error ?? quoting.data?.refusal);
  const quote = possible && !quoting.error?.status ? quoting.data : undefined;
  const { outcome, busy, confirm } = useConfirm({
    request,
    quote,
    vehicleId: vehicle?.id,
    onParked: ({ id }) => openTab('Parking', { sessionId: id }),
  });

  const ready = online && vehicle && quote && !quoting.isPlaceholderData && !trouble;
  const wayOut = { timezone, onStartAt: stay.setStart };
  const footer = (
    <>
      {outcome && <ConfirmOutcome outcome={outcome} {...wayOut} />}
      {!outcome && trouble && <RefusalNote error={trouble} {...wayOut} />}
      {quote && <Bottomline vehicle={vehicle} quote={quote} timezone={timezone} />}
      <Button
        label={t(outcome?.kind === 'repriced' ? 'start.confirmAgain' : 'start.confirm')}
        busy={busy}
        disabled={!ready}
        onPress={confirm}
      />
    </>
  );

  return (
    <Page
      title={t('start.title')}
      footer={vehicle && footer}
      offlineBanner={t('start.offline')}
      onRefresh={quoting.refetch}
    >
      <PlaceHeading place={location} demo={offer.demo}>
        <Badge tone="brand" label={providerLabel(offer.providerName, location.spaceId, t)} />
        {(quote ?? offer).isGreen && <GreenBadge />}
      </PlaceHeading>
      <UnpaidBalance />
      {vehicle && <SignCheck vehicle={vehicle} zoneCode={offer.zoneCode} />}
      <VehicleChoice
        vehicles={vehicles}
        parkedIds={parkedIds}
        value={vehicle?.id ?? NEW_VEHICLE}
        onChange={setChosenId}
        nearCountry={location.countryCode}
      />
      <StayFields
        stay={stay}
        askedMinutes={durationMinutes}
        schedulable={schedulable}
        timezone={timezone}
      />
      {offer.evExtraPerHourMinor > 0 && (
        <CheckboxRow
          icon="ev-station"
          label={t('start.charge')}
          detail={t('start.chargeRate', {
            amount: format.money((quote?.tariff ?? offer).evExtraPerHourMinor ?? 0, offer.currency),
          })}
          value={charge}
          onChange={setCharge}
        />
      )}
      {quoting.isLoading && <LoadingState />}
      {quote && <QuoteSummary quote={quote} timezone={timezone} />}
    </Page>
  );
}
