import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { alwaysKeptOffline, keptOffline } from '../../api/queryCache';
import {
  cancelSession,
  getBalance,
  getSession,
  listOpenSessions,
  listSessions,
  payBalance,
} from '../../api/sessions';
import { keys, listedSession, reloadAfterSession, rememberSession } from './sessionCache';

const RECENT_ROWS = 20;
const HISTORY_PAGE_ROWS = 100;

export const useOpenSessions = (options) =>
  useQuery({
    queryKey: keys.open,
    queryFn: () => listOpenSessions(),
    ...alwaysKeptOffline,
    ...options,
  });

/** The newest sessions that are over. They are what History has to show when offline. */
export const useRecentSessions = () =>
  useQuery({
    queryKey: keys.recent,
    queryFn: () => listSessions({ open: false, limit: RECENT_ROWS }),
    ...alwaysKeptOffline,
  });

/** The query of all past sessions, with `data` as one list. */
export function useHistory() {
  const recent = useRecentSessions().data?.items;
  const query = useInfiniteQuery({
    queryKey: keys.history,
    queryFn: ({ pageParam }) =>
      listSessions({ open: false, limit: HISTORY_PAGE_ROWS, cursor: pageParam }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    // Loading again means every page in turn, so it starts afresh with each visit instead.
    gcTime: 0,
    refetchOnWindowFocus: false,
    refetchOnReconnect: ({ state }) => !state.data,
  });
  const pages = query.data?.pages;
  const data = useMemo(() => pages?.flatMap((page) => page.items) ?? recent, [pages, recent]);
  return { ...query, data };
}

export function useSession(id) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: keys.one(id),
    queryFn: () => getSession(id),
    initialData: () => listedSession(queryClient, id),
    ...keptOffline,
  });
}

export function useCancelBooking() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: cancelSession,
    onSuccess: (session) => rememberSession(queryClient, session),
    onError: () => void queryClient.invalidateQueries({ queryKey: keys.open }),
  });
}

/** What the driver owes, as `{currency, amountMinor}`, and the mutation that pays it. */
export function useUnpaidBalance() {
  const queryClient = useQueryClient();
  const { data } = useQuery({ queryKey: keys.balance, queryFn: getBalance, ...alwaysKeptOffline });
  const payment = useMutation({
    mutationFn: payBalance,
    onSettled: () => reloadAfterSession(queryClient),
  });
  return { unpaid: data?.unpaid ?? [], payment };
}
