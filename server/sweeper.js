const PAUSE_MS = 2000;

/** Does the features' timed work. A feature's `sweep()` finishes all that is due by the clock. */
export function startSweeper(features, log) {
  let latest = Promise.resolve();
  let timer;
  let stopped = false;

  async function sweepAll(options) {
    for (const [name, feature] of Object.entries(features)) {
      try {
        await feature.sweep?.(options);
      } catch (error) {
        log.error({ err: error, feature: name }, 'sweep failed');
      }
    }
  }

  /** Sweeps once more after the sweep under way, if there is one. `clockSet` skips retry pauses. */
  const run = (options) => (latest = latest.then(() => sweepAll(options)));

  async function repeat() {
    await run();
    if (!stopped) timer = setTimeout(repeat, PAUSE_MS);
  }
  timer = setTimeout(repeat, 0);

  return {
    run,
    async close() {
      stopped = true;
      clearTimeout(timer);
      await latest;
    },
  };
}
