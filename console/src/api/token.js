// The token can move money, so it lasts only as long as its browser tab.
const KEY = 'console.token';
const watchers = new Set();

export const readToken = () => sessionStorage.getItem(KEY);

export function storeToken(token) {
  if (token) sessionStorage.setItem(KEY, token);
  else sessionStorage.removeItem(KEY);
  for (const watcher of watchers) watcher();
}

export function watchToken(watcher) {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}
