import { useClimateText } from '../../hooks/climate/useClimateText';
import { Note, Text } from '../kit';

/** A figure with what it means. `estimatedKg` shows beside a final figure that differs from it. */
export function Co2Note({ kg, estimatedKg, estimate, gramsPerHour }) {
  const { say, method } = useClimateText(gramsPerHour);
  if (!(kg > 0)) return null;
  return (
    <Note tone="green" icon="leaf" title={say(estimate ? 'estimate' : 'figure', kg)}>
      {estimatedKg > 0 && estimatedKg !== kg && <Text>{say('wasEstimated', estimatedKg)}</Text>}
      <Text variant="small">{method}</Text>
    </Note>
  );
}
