import { dayRuns } from '@kerbwise/rules/tariffWords';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../useFormat';

/** Gives a function that writes a window of the week, such as "Mon–Fri 07:00–21:00". */
export function useHoursWords() {
  const { t } = useTranslation('parking');
  const { weekday } = useFormat();
  const run = ([first, last]) =>
    first === last ? weekday(first) : `${weekday(first)}–${weekday(last)}`;
  return ({ days, from, to }) => {
    const when = new Set(days).size === 7 ? t('facts.daily') : dayRuns(days).map(run).join(', ');
    return `${when} ${from}–${to}`;
  };
}
