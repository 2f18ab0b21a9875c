import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { listHostNews, markNewsSeen } from '../../api/spaces';
import { useAccount } from '../../context/AccountContext';
import { useOwnSpaces } from './useOwnSpaces';

const POLL_MS = 30_000;
const NEWS = ['spaces', 'news'];
const NONE = [];

/** The news that the host has not seen. Those without a space are never polled for. */
export function useUnseenNews() {
  const wanted = useAccount().user?.notifyPrefs?.hostNews !== false;
  const enabled = useOwnSpaces().data?.length > 0 && wanted;
  const { data } = useQuery({
    queryKey: NEWS,
    queryFn: listHostNews,
    enabled,
    refetchInterval: POLL_MS,
  });
  return (enabled && data) || NONE;
}

export const useHostNews = () => useUnseenNews().length > 0;

/**
 * Marks the news that `isShown(item)` picks as seen while the screen is in front, and gives all
 * that it has marked, so that the screen can go on pointing them out.
 */
export function useSeenNews(isShown) {
  const client = useQueryClient();
  const focused = useIsFocused();
  const news = useUnseenNews();
  const [seen, setSeen] = useState(NONE);

  useEffect(() => {
    const fresh = news.filter((item) => isShown(item) && !seen.some(({ id }) => id === item.id));
    if (!focused || fresh.length === 0) return;
    setSeen([...seen, ...fresh]);
    // If this fails, the news is simply news again next time.
    markNewsSeen(fresh.map(({ id }) => id)).then(
      () => client.invalidateQueries({ queryKey: NEWS }),
      () => {},
    );
  }, [client, focused, isShown, news, seen]);

  return seen;
}

/** Calls `refetch` whenever the screen comes to the front, and when news arrives while it is. */
export function useRefetchOnNews(refetch) {
  const focused = useIsFocused();
  const latestId = useUnseenNews()[0]?.id;
  useEffect(() => {
    if (focused) refetch({ cancelRefetch: false });
  }, [focused, latestId, refetch]);
}
