import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../useFormat';

/** How a price is put into words, wherever a place or an offer is shown. */
export function usePriceWords() {
  const { t } = useTranslation('map');
  const format = useFormat();
  return useMemo(() => {
    const [free, unknown] = [t('price.free'), t('price.unknown')];
    // Hundreds of pins share a few dozen amounts, and formatting one is slow.
    const written = {};
    const amount = ({ totalMinor, currency }) =>
      totalMinor === 0
        ? free
        : ((written[currency] ??= {})[totalMinor] ??= format.money(totalMinor, currency));
    const isCeiling = (offer) => !offer.exact && offer.totalMinor > 0;

    /** An offer's total or why it has none. Without an offer the price is unknown. */
    function total(offer) {
      if (!offer) return unknown;
      if (offer.totalMinor === null) return t(`price.${offer.refusal}`);
      return isCeiling(offer) ? t('price.upTo', { amount: amount(offer) }) : amount(offer);
    }

    return {
      total,
      short: (offer) => (isCeiling(offer) ? `≤ ${amount(offer)}` : amount(offer)),
      provider: (offer) => (offer.providerKind === 'private' ? t('host') : offer.providerName),
    };
  }, [t, format]);
}
