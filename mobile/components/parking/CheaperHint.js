import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePriceWords } from '../../hooks/map/usePriceWords';
import { useFormat } from '../../hooks/useFormat';
import { walkMinutes } from '../../utils/map/walking';
import { radii, space, tones } from '../../utils/theme';
import { Row } from '../kit';

export function CheaperHint({ alternative: { location, offer, extraMinor }, onPress }) {
  const { t } = useTranslation('parking');
  const format = useFormat();
  const words = usePriceWords();
  const detail = [
    t('map:walk', { minutes: walkMinutes(location.distanceM) }),
    words.total(offer),
    offer.demo && t('demoData'),
    !offer.bookable && t('map:tags.payOnSite'),
  ];
  return (
    <Row
      icon="walk"
      label={t('cheaper', {
        amount: format.money(-extraMinor, offer.currency),
        name: location.name,
      })}
      detail={detail.filter(Boolean).join(' · ')}
      style={styles.hint}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  hint: {
    paddingHorizontal: space.m,
    borderRadius: radii.card,
    backgroundColor: tones.amber.ground,
  },
});
