import { useClimateText } from '../../hooks/climate/useClimateText';
import { Badge } from '../kit';

export function GreenBadge({ kg }) {
  const { say } = useClimateText();
  return <Badge tone="green" icon="leaf" label={kg > 0 ? say('badge', kg) : say('green')} />;
}
