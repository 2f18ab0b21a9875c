// A browser can remind only while the page is open, so the app shows the reminder itself.
const LONGEST_TIMER_MS = 2 ** 31 - 1;
const timers = new Map();
let listener = null;

async function cancel(sessionId) {
  clearTimeout(timers.get(sessionId));
  timers.delete(sessionId);
}

export const notifier = {
  register: async () => 'local',

  async schedule(sessionId, at, content) {
    cancel(sessionId);
    const delay = at - Date.now();
    if (delay > LONGEST_TIMER_MS) return;
    function show() {
      timers.delete(sessionId);
      listener?.onShow(sessionId, content);
    }
    timers.set(sessionId, setTimeout(show, delay));
  },

  cancel,

  cancelAll: () => Promise.all([...timers.keys()].map(cancel)),

  scheduledIds: async () => [...timers.keys()],

  listen(handlers) {
    listener = handlers;
    return () => (listener = null);
  },
};
