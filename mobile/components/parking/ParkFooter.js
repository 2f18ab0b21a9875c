import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePriceWords } from '../../hooks/map/usePriceWords';
import { canStart } from '../../utils/parking/offers';
import { Button, IconButton, Stack, Text } from '../kit';

/** The chosen offer and what to do with it: park, or where the app cannot sell it, drive there. */
export function ParkFooter({ offer, later, onPark, onDirections }) {
  const { t } = useTranslation('parking');
  const words = usePriceWords();
  if (!offer?.bookable) {
    return (
      <>
        {offer && (
          <Text variant="small" center>
            {t('offers.payOnSite')}
          </Text>
        )}
        <Button icon="directions" label={t('directions')} onPress={onDirections} />
      </>
    );
  }
  const isPrivate = offer.providerKind === 'private';
  return (
    <>
      {later && !isPrivate && (
        <Text variant="small">{t('offers.startsNow', { name: offer.providerName })}</Text>
      )}
      <Stack row gap="s">
        <View style={styles.choice}>
          <Text variant={offer.price ? 'title' : 'strong'}>{words.total(offer)}</Text>
          <Text variant="caption" numberOfLines={1}>
            {words.provider(offer)}
          </Text>
        </View>
        <IconButton
          variant="grey"
          icon="directions"
          label={t('directions')}
          onPress={onDirections}
        />
        <Button
          label={t(isPrivate && !offer.price ? 'bookLater' : 'parkHere')}
          disabled={!canStart(offer)}
          style={styles.park}
          onPress={onPark}
        />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  choice: { flex: 1 },
  park: { width: '50%' },
});
