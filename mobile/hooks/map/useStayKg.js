import { co2Grams, gramsToKg } from '@kerbwise/rules/co2';
import { useServerConfig } from '../useServerConfig';

/** The CO₂ figure of a Green stay, or undefined until the server's factor is known. */
export function useStayKg(minutes) {
  const { co2GramsPerHour } = useServerConfig();
  return co2GramsPerHour === undefined
    ? undefined
    : gramsToKg(co2Grams(minutes * 60, co2GramsPerHour));
}
