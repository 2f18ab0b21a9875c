import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import locales from '../../locales';
import { renderScreen } from '../support/render';

const TOTALS = { totalKg: 1.6, retiredKg: 1, pendingKg: 0.6 };
const CREDIT = {
  reference: 'DEMO-1',
  project: 'Test wetland',
  registry: 'Test registry',
  registryUrl: 'https://registry.example/1',
  serialRange: 'T-1-1',
  vintage: 2029,
  retiredOn: '2031-03-01',
  demo: true,
  kg: 1,
};
const answers = {
  'GET /climate': TOTALS,
  'GET /climate/years': [
    { year: 2031, sessions: 1, ...TOTALS, months: [{ month: 3, ...TOTALS }], credits: [CREDIT] },
  ],
  'GET /climate/sessions': { items: [], nextCursor: null },
};

test('a credit opens in its registry, and the statement keeps its demo label', async () => {
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await renderScreen('Climate', { answers });
  fireEvent.press(await screen.findByText('See it in the registry'));
  expect(open).toHaveBeenCalledWith(CREDIT.registryUrl);
  fireEvent.press(screen.getByText('Share the 2031 statement'));
  expect(share.mock.calls[0][0].message).toMatch(/Demo data\nTest wetland: 1\skg[^]*T-1-1/);
});

test('in every language, each text that speaks of compensation has a second wording', () => {
  for (const { climate } of Object.values(locales)) {
    const claims = Object.keys(climate).filter((key) =>
      /[ck]ompens/i.test(JSON.stringify(climate[key])),
    );
    expect(claims.filter((key) => !climate[`${key}_contribution`])).toEqual([]);
    expect(JSON.stringify(climate)).not.toMatch(/neutr|net zero|emission-free/i);
  }
});
