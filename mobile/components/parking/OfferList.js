import { cheapestTotals, isCheapest } from '@kerbwise/rules/ranking';
import { useTranslation } from 'react-i18next';
import { savingOf } from '../../utils/parking/offers';
import { Note, Stack, Text } from '../kit';
import { OfferCard } from './OfferCard';

function UnknownPrice({ location: { paid, priceText } }) {
  const { t } = useTranslation('parking');
  return (
    <Note
      tone="neutral"
      icon="help-circle-outline"
      title={t('map:price.unknown')}
      message={t(paid ? 'unknown.paid' : 'unknown.hint')}
    >
      {Boolean(priceText) && <Text>{t('unknown.text', { text: priceText })}</Text>}
    </Note>
  );
}

/** Every offer at a location, cheapest first, of which one is chosen. The rest go to each card. */
export function OfferList({ location, offers, chosen, onChoose, ...card }) {
  const { t } = useTranslation('parking');
  if (offers.length === 0) return <UnknownPrice location={location} />;
  const lowest = cheapestTotals(offers);
  return (
    <Stack gap="s">
      <Stack gap="s" role="radiogroup" aria-label={t('offers.heading')}>
        {offers.map((offer) => (
          <OfferCard
            key={offer.id}
            {...card}
            offer={offer}
            location={location}
            cheapest={offers.length > 1 && isCheapest(offer, lowest)}
            saving={isCheapest(offer, lowest) ? savingOf(offer, offers) : null}
            selected={offer === chosen}
            onSelect={() => onChoose(offer.id)}
          />
        ))}
      </Stack>
      {offers.some(({ bookable }) => bookable) && (
        <Text variant="small" center>
          {t('offers.noFee')}
        </Text>
      )}
    </Stack>
  );
}
