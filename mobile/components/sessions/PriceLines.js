import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { lineRows } from '../../utils/sessions/receipt';
import { Card, Divider, Stack, Text } from '../kit';

function Line({ label, value, total }) {
  return (
    <Stack row accessible>
      <Stack grow>
        <Text variant={total ? 'strong' : 'body'}>{label}</Text>
      </Stack>
      <Text variant={total ? 'figure' : 'body'}>{value}</Text>
    </Stack>
  );
}

/** The lines of a price over their total. */
export function PriceLines({ lines, currency, totalMinor, totalLabel, sayNoFee = true }) {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  return (
    <Card tinted>
      {lineRows(lines, currency, t, format).map((row, index) => (
        <Line key={index} {...row} />
      ))}
      <Divider />
      <Line
        total
        label={totalLabel ?? t('lines.total')}
        value={format.money(totalMinor, currency)}
      />
      {sayNoFee && <Text variant="small">{t('lines.noFee')}</Text>}
    </Card>
  );
}
