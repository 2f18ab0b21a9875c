import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { queueStop } from '../../api/stopQueue';
import { refusal, renderScreen } from '../support/render';
import { ENDED, RUNNING, at } from './samples';

const QUOTE = { ...RUNNING, terms: 'first', totalMinor: 8000 };

async function openStart(answers) {
  const app = await renderScreen('StartSession', {
    params: { locationId: 'l1', offerId: 'o1', durationMinutes: 240 },
    now: at('08:00'),
    answers: {
      'GET /locations/l1': {
        location: { id: 'l1', ...RUNNING.place },
        offers: [{ id: 'o1', providerName: 'Host', providerKind: 'private', currency: 'SEK' }],
      },
      'GET /vehicles': [{ id: 'v1', plate: 'ABC-123', country: 'SE' }],
      'POST /quotes': QUOTE,
      ...answers,
    },
  });
  await screen.findByText('Total');
  return app;
}

const confirmButton = () => screen.getByRole('button', { name: 'Confirm' });

test('a Confirm with no outcome is asked about, and tried again with the same key', async () => {
  const { backend } = await openStart({ 'POST /sessions': refusal(503, 'unavailable') });
  fireEvent.press(confirmButton());
  await screen.findByText('Nothing was started');
  await waitFor(() => expect(confirmButton()).toBeEnabled());
  fireEvent.press(confirmButton());
  await waitFor(() => expect(backend.callsTo('POST /sessions')).toHaveLength(2));
  const [first, second] = backend
    .callsTo('POST /sessions')
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(second).toBe(first);
  expect(backend.callsTo(`GET /sessions/by-key/${first}`)).not.toEqual([]);
});

test('a waiting Stop is sent before a new start', async () => {
  const { backend } = await openStart({
    'POST /sessions': RUNNING,
    'POST /sessions/old/stop': ENDED,
  });
  await act(() => queueStop({ sessionId: 'old', endedAt: at('07:00') }));
  fireEvent.press(confirmButton());
  await waitFor(() => expect(backend.callsTo('POST /sessions')).toHaveLength(1));
  const writes = backend.calls
    .map(({ route }) => route)
    .filter((route) => route.startsWith('POST /sessions'));
  expect(writes).toEqual(['POST /sessions/old/stop', 'POST /sessions']);
});

test('a full space offers its next free time', async () => {
  const full = { ...QUOTE, refusal: { code: 'space_full', nextFreeAt: at('13:00') } };
  await openStart({ 'POST /quotes': ({ body }) => (body.start === at('13:00') ? QUOTE : full) });
  expect(screen.getByText(/is full/)).toBeTruthy();
  expect(confirmButton()).toBeDisabled();
  fireEvent.press(screen.getByRole('button', { name: /^Book from/ }));
  await waitFor(() => expect(confirmButton()).toBeEnabled());
});

test('Confirm is disabled offline', async () => {
  const { backend, queryClient } = await openStart();
  backend.offline = true;
  await act(() => queryClient.invalidateQueries());
  await screen.findByText(/Parking cannot be started/);
  expect(confirmButton()).toBeDisabled();
});
