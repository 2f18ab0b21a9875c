import { useNavigation } from '@react-navigation/native';
import { Card, Icon, Stack, Text } from '../../components/kit';
import { useClimateTotals } from '../../hooks/climate/useClimate';
import { useClimateText } from '../../hooks/climate/useClimateText';

/** The driver's total, which leads to the Climate screen. That screen explains a failure to load. */
export function ClimateCounter() {
  const { t, method, format } = useClimateText();
  const navigation = useNavigation();
  const { data } = useClimateTotals();
  return (
    <Card tinted onPress={() => navigation.navigate('Climate')}>
      <Stack row>
        <Icon name="leaf" size={32} color="green" />
        <Stack grow gap="xs">
          <Text variant="figure" color="green">
            {data ? format.kg(data.totalKg) : '–'}
          </Text>
          <Text>{t('total')}</Text>
        </Stack>
        <Icon name="chevron-right" />
      </Stack>
      <Text variant="caption">{method}</Text>
    </Card>
  );
}
