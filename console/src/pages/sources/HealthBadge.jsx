import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/index.js';

const TONES = { fresh: 'good', answering: 'good', stale: 'warning', faulty: 'bad', failing: 'bad' };

export function HealthBadge({ health }) {
  const { t } = useTranslation('sources');
  return <Badge tone={TONES[health]}>{t(`health.${health}`)}</Badge>;
}
