import { useClimateText } from '../../hooks/climate/useClimateText';
import { Figures } from '../kit';

export function ClimateFigures({ totals }) {
  const { t, format } = useClimateText();
  const figures = [
    { value: format.kg(totals.totalKg), label: t('total'), color: 'green' },
    { value: format.kg(totals.retiredKg), label: t('retired') },
    { value: format.kg(totals.pendingKg), label: t('pending') },
  ];
  return <Figures figures={figures} />;
}
