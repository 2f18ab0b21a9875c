import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { keptOffline } from '../../api/queryCache';
import { listSpaces } from '../../api/spaces';

const OWN_SPACES = ['spaces', 'own'];

export const useOwnSpaces = () =>
  useQuery({ queryKey: OWN_SPACES, queryFn: listSpaces, ...keptOffline });

/** A change that may answer with a space, which then shows in the list at once. */
export function useSpaceChange(mutationFn) {
  const client = useQueryClient();
  const withSpace =
    (space) =>
    (spaces = []) =>
      spaces.some(({ id }) => id === space.id)
        ? spaces.map((old) => (old.id === space.id ? { ...old, ...space } : old))
        : [space, ...spaces];
  return useMutation({
    mutationFn,
    onSuccess: (space) => space?.status && client.setQueryData(OWN_SPACES, withSpace(space)),
    // The map and the earnings show spaces too, and a lost answer may hide a success.
    onSettled: () => void client.invalidateQueries(),
  });
}
