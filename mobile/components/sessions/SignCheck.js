import { useTranslation } from 'react-i18next';
import { Card, Stack, Text } from '../kit';
import { Plate } from '../vehicles/Plate';

/** Plate and zone code, large, because a wrong one is how paying drivers get fined. */
export function SignCheck({ vehicle, zoneCode }) {
  const { t } = useTranslation('sessions');
  return (
    <Card tinted>
      <Stack row wrap spread>
        <Stack gap="xs" accessible>
          <Text variant="heading">{t('receipt.plate')}</Text>
          <Plate large plate={vehicle.plate} country={vehicle.country} />
        </Stack>
        {Boolean(zoneCode) && (
          <Stack gap="xs" accessible>
            <Text variant="heading">{t('receipt.zone')}</Text>
            <Text variant="large" color="brand">
              {zoneCode}
            </Text>
          </Stack>
        )}
      </Stack>
      <Text variant="small">{t(zoneCode ? 'start.checkSign' : 'start.checkPlate')}</Text>
    </Card>
  );
}
