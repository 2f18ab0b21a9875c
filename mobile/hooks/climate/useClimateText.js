import { gramsToKg } from '@kerbwise/rules/co2';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../useFormat';
import { useServerConfig } from '../useServerConfig';

/**
 * Climate text in the server's wording, where a key's `_contribution` twin takes its place.
 * `say(key, kg)` fills in a figure, and `method` is the explanation that goes with any figure.
 * A session keeps the factor that it started with, so its figure is explained by that one.
 */
export function useClimateText(sessionGramsPerHour) {
  const { t: translate } = useTranslation('climate');
  const format = useFormat();
  // Until the setting is known, the wording that claims less.
  const { climateWording = 'contribution', co2GramsPerHour } = useServerConfig();
  const t = (key, values) => translate(key, { context: climateWording, replace: values });
  const say = (key, kg) => t(key, { kg: kg === undefined ? '' : format.kg(kg) });
  const gramsPerHour = sessionGramsPerHour ?? co2GramsPerHour;
  const method = gramsPerHour ? say('method', gramsToKg(gramsPerHour)) : t('methodNoRate');
  return { t, say, method, format };
}
