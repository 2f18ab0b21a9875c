import { Co2Note } from '../../components/climate/Co2Note';
import { useSpaceTotals } from '../../hooks/climate/useClimate';

/** The total of the stays on a host's space, once there is one. */
export function SpaceClimateTotal({ spaceId }) {
  const { data } = useSpaceTotals();
  return <Co2Note kg={data?.find((total) => total.spaceId === spaceId)?.totalKg} />;
}
