import { newDriver, park } from './sessions.js';
import { liveSpace } from './spaces.js';

export const IBANS = {
  CH: 'CH9300762011623852957',
  DE: 'DE89370400440532013000',
  GB: 'GB29NWBK60161331926819',
  IS: 'IS140159260076545510730339',
  NL: 'NL91ABNA0417164300',
  SE: 'SE4550000000058398257466',
  XK: 'XK051212012345678906',
};

export const TOWNS = {
  EUR: { lat: 52.5301, lng: 13.3925 },
  GBP: { lat: 51.5072, lng: -0.1276 },
  ISK: { lat: 64.1466, lng: -21.9426 },
  SEK: { lat: 59.3326, lng: 18.0649 },
};

export const accountIn = (country, more) => ({
  holder: 'Test Host',
  iban: IBANS[country],
  country,
  ...more,
});

/**
 * A host's client with a live space in a `currency`, and a bank `account` unless that is null.
 * Other options are those of `liveSpace`, so `host` adds a space to a host that there is.
 */
export async function earningHost(server, { account, currency = 'EUR', ...options } = {}) {
  const fields = { capacity: 50, ratePerHourMinor: 1, ...TOWNS[currency], ...options };
  const { host, operator, space, offerId } = await liveSpace(server, fields);
  if (account !== null) await host.ok.put('/bank-account', account ?? accountIn('DE'));
  const isOwn = (payout) => payout.hostId === host.user.id;

  /** Has a new driver park, and gives the session with its `driver`. */
  async function startStay(stay) {
    const driver = await newDriver(server);
    return { driver, ...(await park(driver, { offerId, ...stay })) };
  }

  return {
    ...host,
    operator,
    space,
    offerId,
    startStay,

    /** Has a driver park for a moment at a flat price, and gives the ended session. */
    async earn(amountMinor) {
      const price = { minChargeMinor: amountMinor, dailyCapMinor: amountMinor };
      await host.ok.patch(`/spaces/${space.id}`, price);
      const { driver, id, start } = await startStay({ durationMinutes: 60 });
      return driver.ok.post(`/sessions/${id}/stop`, { endedAt: start });
    },

    refund: (session, amountMinor) =>
      operator.ok.post(`/operator/sessions/${session.id}/refunds`, {
        amountMinor,
        reason: 'Blocked',
      }),

    /** Runs payouts now, and gives this host's first new payout, if there is one. */
    payOut: async () => (await operator.ok.post('/operator/payout-runs', {})).payouts.find(isOwn),

    payouts: async () => (await host.ok.get('/earnings')).payouts,

    /** `[accrued, pending, paid]` in the space's currency. */
    async balance() {
      const { balances } = await host.ok.get('/earnings');
      const own = balances.find((balance) => balance.currency === currency);
      return own ? [own.accruedMinor, own.pendingMinor, own.paidMinor] : [0, 0, 0];
    },
  };
}

/** The operator's calls on a payout and its run's file. Each gives `{status, body}`. */
export function payoutDesk(operator) {
  const change = (name, fixed) => (payout, body) =>
    operator.post(`/operator/payouts/${payout.id}/${name}`, { ...fixed, ...body });
  return {
    sent: change('sent'),
    failed: change('failed', { reason: 'Account closed' }),
    returned: change('returned', { reason: 'Account closed' }),
    release: change('release'),
    download: ({ runId, currency }, part) =>
      operator.get(
        `/operator/payout-runs/${runId}/file?currency=${currency}${part ? `&part=${part}` : ''}`,
      ),
    files: async ({ runId }) => (await operator.ok.get(`/operator/payout-runs/${runId}`)).files,
    onFile: (file, name) => operator.post(`/operator/payout-files/${file.id}/${name}`, {}),
    report: (xml) =>
      operator.post('/operator/payout-reports', xml, { 'content-type': 'application/xml' }),
  };
}
