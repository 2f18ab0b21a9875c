import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/index.js';
import { count } from '../../format.js';

export const STATE_TONES = { held: 'warning', sent: 'good', failed: 'bad', returned: 'bad' };

/** How many payouts of some tallies are in each state. */
export function Tally({ tallies }) {
  const { t } = useTranslation('payouts');
  const sum = (state) => tallies.reduce((total, tally) => total + tally[state], 0);
  const counts = {
    pending: sum('pending') - sum('held'),
    held: sum('held'),
    sent: sum('sent'),
    failed: sum('failed'),
  };
  return (
    <div className="row">
      {Object.entries(counts)
        .filter(([, number]) => number > 0)
        .map(([state, number]) => (
          <Badge key={state} tone={STATE_TONES[state]}>
            {t(`tally.${state}`, { number: count(number) })}
          </Badge>
        ))}
    </div>
  );
}
