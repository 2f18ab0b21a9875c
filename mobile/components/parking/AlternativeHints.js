import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePriceWords } from '../../hooks/map/usePriceWords';
import { useFormat } from '../../hooks/useFormat';
import { walkMinutes } from '../../utils/map/walking';
import { radii, space, tones } from '../../utils/theme';
import { Row, Stack } from '../kit';

/** The ways to pay less or park Green, as `useAlternatives` gives them for the location `hereId`. */
export function AlternativeHints({ cheaper, green, hereId, onFollow }) {
  const { t } = useTranslation('parking');
  const format = useFormat();
  const words = usePriceWords();
  if (!cheaper && !green) return null;

  const gapOf = ({ offer, extraMinor }) => format.money(Math.abs(extraMinor), offer.currency);

  function hint(alternative, { tone, icon, label, price }) {
    const { location, offer } = alternative;
    const detail = [
      price,
      location.id !== hereId && t('map:walk', { minutes: walkMinutes(location.distanceM) }),
      !offer.bookable && t('map:tags.payOnSite'),
      offer.demo && t('demoData'),
    ];
    return (
      <Row
        icon={icon}
        label={label}
        detail={detail.filter(Boolean).join(' · ')}
        style={[styles.hint, { backgroundColor: tones[tone].ground }]}
        onPress={() => onFollow(alternative)}
      />
    );
  }

  return (
    <Stack gap="s">
      {cheaper &&
        hint(cheaper, {
          tone: 'amber',
          icon: 'walk',
          label: t('nearby.cheaper', { amount: gapOf(cheaper), name: cheaper.location.name }),
          price: words.total(cheaper.offer),
        })}
      {green &&
        hint(green, {
          tone: 'green',
          icon: 'leaf',
          label:
            green.location.id === hereId
              ? t('nearby.greenHere', { name: words.provider(green.offer) })
              : t('nearby.green', { name: green.location.name }),
          price: t(`nearby.${['less', 'same', 'more'][Math.sign(green.extraMinor) + 1]}`, {
            amount: gapOf(green),
          }),
        })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: space.m, borderRadius: radii.card },
});
