import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import {
  fetchClimateTotals,
  fetchClimateYears,
  fetchGreenSessions,
  fetchSessionCredits,
  fetchSpaceTotals,
} from '../../api/climate';
import { keptOffline } from '../../api/queryCache';

const useKept = (key, queryFn) =>
  useQuery({ queryKey: ['climate', ...key], queryFn, ...keptOffline });

export const useClimateTotals = () => useKept(['totals'], fetchClimateTotals);

export const useClimateYears = () => useKept(['years'], fetchClimateYears);

export const useSpaceTotals = () => useKept(['spaces'], fetchSpaceTotals);

export const useSessionCredits = (sessionId) =>
  useKept(['session', sessionId], (context) => fetchSessionCredits(sessionId, context));

export const useGreenSessions = () =>
  useInfiniteQuery({
    queryKey: ['climate', 'sessions'],
    queryFn: fetchGreenSessions,
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    ...keptOffline,
  });
