import { Linking } from 'react-native';
import { useNotices } from '../../context/NoticeContext';
import { useClimateText } from '../../hooks/climate/useClimateText';
import { creditLines } from '../../utils/climate/statement';
import { Button, Card, DemoBadge, Stack, Text } from '../kit';

/** A share of a batch of retired credits, with what is needed to check it in the registry. */
export function RetiredCreditCard({ credit }) {
  const text = useClimateText();
  const { t, format } = text;
  const { toast } = useNotices();
  const openRegistry = () =>
    Linking.openURL(credit.registryUrl).catch(() => toast(t('credit.linkFailed')));
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="strong" color="green">{`${t('retired')}: ${format.kg(credit.kg)}`}</Text>
        <Text variant="strong">{credit.project}</Text>
        {creditLines(credit, text).map((line) => (
          <Text key={line} variant="small" selectable>
            {line}
          </Text>
        ))}
      </Stack>
      {credit.demo && <DemoBadge />}
      {Boolean(credit.registryUrl) && (
        <Button
          compact
          variant="secondary"
          icon="open-in-new"
          label={t('credit.link')}
          onPress={openRegistry}
        />
      )}
    </Card>
  );
}
