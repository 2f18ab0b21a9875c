import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { api } from '../api/client.js';

/** The answer to `GET path`. `options` are React Query's. */
export const useResource = (path, params, options) =>
  useQuery({ queryKey: [path, params], queryFn: () => api.get(path, { params }), ...options });

/** The items of a route that answers `{items, nextCursor}`. A table offers the next page. */
export const usePagedResource = (path, params, options) =>
  useInfiniteQuery({
    queryKey: [path, params, 'pages'],
    queryFn: ({ pageParam }) => api.get(path, { params: { ...params, cursor: pageParam } }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
    ...options,
  });

/** A change. Whatever is on screen is read again after it, since a lost answer may hide a success. */
export function useAction(perform) {
  const client = useQueryClient();
  return useMutation({ mutationFn: perform, onSettled: () => client.invalidateQueries() });
}
