/** What a promise gives, or `fallback` if it takes longer than `ms`. The work itself goes on. */
export function within(ms, promise, fallback) {
  let timer;
  const late = new Promise((resolve) => (timer = setTimeout(resolve, ms, fallback)));
  return Promise.race([promise, late]).finally(() => clearTimeout(timer));
}
