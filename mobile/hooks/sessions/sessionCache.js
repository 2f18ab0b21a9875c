import { isOpen } from '@kerbwise/rules/session';

export const keys = {
  open: ['sessions', 'open'],
  recent: ['sessions', 'recent'],
  history: ['sessions', 'history'],
  balance: ['sessions', 'balance'],
  one: (id) => ['sessions', 'one', id],
  stops: ['queued-stops'],
};

/** A session changes money, CO₂ totals and what is free, so everything else loads again. */
export const reloadAfterSession = (queryClient) =>
  queryClient.invalidateQueries({
    predicate: ({ queryKey, meta }) => queryKey[1] !== keys.open[1] && !meta?.quote,
  });

/** Shows a session everywhere as the server just gave it. */
export async function rememberSession(queryClient, session) {
  // An answer that is on its way is older than this one.
  await queryClient.cancelQueries({ queryKey: keys.open });
  queryClient.setQueryData(keys.one(session.id), session);
  queryClient.setQueryData(keys.open, (sessions = []) => [
    ...(isOpen(session) ? [session] : []),
    ...sessions.filter(({ id }) => id !== session.id),
  ]);
  queryClient.invalidateQueries({ queryKey: keys.open });
  reloadAfterSession(queryClient);
}

/** A session as one of the lists has it. */
export function listedSession(queryClient, id) {
  const pages = [
    queryClient.getQueryData(keys.recent),
    ...(queryClient.getQueryData(keys.history)?.pages ?? []),
  ];
  return pages.flatMap((page) => page?.items ?? []).find((session) => session.id === id);
}
