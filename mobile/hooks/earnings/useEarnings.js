import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  fetchBankAccount,
  fetchBreakdown,
  fetchEarnings,
  fetchLines,
  fetchStatement,
  putBankAccount,
} from '../../api/earnings';
import { keptOffline } from '../../api/queryCache';
import { useShare } from '../useShare';

export const useEarnings = () =>
  useQuery({ queryKey: ['earnings', 'overview'], queryFn: fetchEarnings, ...keptOffline });

export const useBreakdown = (which) =>
  useQuery({
    queryKey: ['earnings', 'breakdown', which],
    queryFn: (context) => fetchBreakdown(which, context),
    ...keptOffline,
  });

export const useLines = (which) =>
  useInfiniteQuery({
    queryKey: ['earnings', 'lines', which],
    queryFn: (context) => fetchLines(which, context),
    initialPageParam: '0',
    getNextPageParam: (page) => page.nextCursor,
    // A line that arrives between two pages pushes another onto both.
    select: ({ pages }) => [
      ...new Map(pages.flatMap((page) => page.items).map((line) => [line.id, line])).values(),
    ],
    ...keptOffline,
  });

/** Never cached, so that the form cannot start from an account that has since been replaced. */
export const useBankAccount = () =>
  useQuery({ queryKey: ['bankAccount'], queryFn: fetchBankAccount, gcTime: 0 });

export function useSaveBankAccount() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: putBankAccount,
    onSettled: () => void client.invalidateQueries({ queryKey: ['earnings'] }),
  });
}

export function useShareStatement() {
  const { shareFile } = useShare();
  return useMutation({
    mutationFn: async (year) =>
      shareFile({
        name: `earnings-${year}.csv`,
        mimeType: 'text/csv',
        text: await fetchStatement(year),
      }),
  });
}
