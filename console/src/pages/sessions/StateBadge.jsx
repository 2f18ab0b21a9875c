import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/index.js';

const TONES = { active: 'good', pending: 'warning', failed: 'bad', unpaid: 'bad' };

export function StateBadge({ session }) {
  const { t } = useTranslation('sessions');
  const state = session.unpaidMinor > 0 ? 'unpaid' : session.state;
  return <Badge tone={TONES[state]}>{t(`states.${state}`)}</Badge>;
}
