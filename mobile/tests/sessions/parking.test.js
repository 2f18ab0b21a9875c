import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { pingServer } from '../../api/service';
import { readStops } from '../../api/stopQueue';
import { onPhoneClock } from '../../utils/clock';
import { addNotificationResponseReceivedListener, scheduled } from '../support/notifications';
import { USER, refusal, renderScreen } from '../support/render';
import { ENDED, RUNNING, at, listing } from './samples';

const press = async (name) => void fireEvent.press(await screen.findByRole('button', { name }));

async function openParking({ session = RUNNING, now = at('10:05'), ...options } = {}) {
  const answers = {
    'GET /sessions': listing(() => [session]),
    'GET /sessions/s1': () => session,
    'POST /sessions/s1/stop': () => (session = ENDED),
    'POST /sessions/s1/cancel': () => (session = { ...session, state: 'cancelled' }),
    'POST /sessions/s1/extend-quote': { totalMinor: 9000, extraMinor: 1000 },
    'POST /sessions/s1/extend': ({ body }) =>
      (session = { ...session, ...body, leaveBy: body.plannedEnd }),
  };
  const app = await renderScreen('Parking', { answers, now, ...options });
  await screen.findByText('Sergels torg');
  return app;
}

const minutesFromReminderTo = (time) =>
  Math.round((onPhoneClock(Date.parse(time)) - scheduled.get('s1').trigger.date) / 60_000);

test('Stop opens the receipt, which is shared as text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openParking();
  expect(screen.getByText(/^SEK\s45$/)).toBeTruthy();
  await press('Stop');
  await press('Share');
  expect(share.mock.calls[0][0].message).toMatch(/Total: SEK\s45[^]*00000007/);
  expect(await readStops()).toEqual([]);
});

test('the reminder moves with Extend, opens the session, and goes with an offline Stop', async () => {
  const { backend, navigation } = await openParking();
  await waitFor(() => expect(minutesFromReminderTo(at('12:00'))).toBe(10));
  await press('Extend');
  await screen.findByText('New total');
  await press(/^Extend to/);
  await waitFor(() => expect(minutesFromReminderTo(at('12:30'))).toBe(10));

  await press('History');
  const [onTap] = addNotificationResponseReceivedListener.mock.lastCall;
  act(() => onTap({ notification: { request: { identifier: 's1' } } }));
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Parking',
    params: { sessionId: 's1' },
  });

  backend.offline = true;
  await press('Stop');
  await screen.findByText(/^Stopped at/);
  await waitFor(() => expect(scheduled.size).toBe(0));
  const [{ endedAt }] = await readStops();
  backend.offline = false;
  await act(pingServer);
  await screen.findByText('No car is parked');
  expect(backend.callsTo('POST /sessions/s1/stop').map(({ body }) => body)).toEqual([{ endedAt }]);
});

test.each([
  ['under ten minutes remain', { now: at('11:55') }],
  ['reminders are off', { user: { ...USER, notifyPrefs: { reminders: false } } }],
])('no reminder is left when %s', async (_, options) => {
  scheduled.set('s1', { identifier: 's1' });
  await openParking(options);
  await waitFor(() => expect(scheduled.size).toBe(0));
});

test.each([
  ['the same user', USER.id, 1],
  ['another user', 'somebody else', 0],
])('after a 401, a Stop is sent only for its own user: %s', async (_, id, sent) => {
  const { backend } = await openParking();
  const accept = backend.answers['POST /sessions/s1/stop'];
  backend.answers['POST /sessions/s1/stop'] = refusal(401, 'unauthorised');
  await press('Stop');
  await screen.findByText(/You were signed out/);
  expect(await readStops()).toHaveLength(1);

  backend.calls = [];
  backend.answers['POST /sessions/s1/stop'] = accept;
  backend.answers['POST /auth/sign-in'] = { token: 'new', user: { ...USER, id } };
  await press('Retry');
  await waitFor(async () => expect(await readStops()).toEqual([]));
  expect(backend.callsTo('POST /sessions/s1/stop')).toHaveLength(sent);
});

test('a Stop that can be neither stored nor sent is not shown as done', async () => {
  const { backend } = await openParking();
  backend.offline = true;
  const write = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockImplementation((key, value) =>
    key === 'account:stops' ? Promise.reject(new Error('disk full')) : write(key, value),
  );
  await press('Stop');
  expect(await screen.findByText('The session is still running')).toBeTruthy();
  AsyncStorage.setItem.mockImplementation(write);
});

test('a booking shows how to get in, has no timer, and can be cancelled', async () => {
  const session = {
    ...RUNNING,
    state: 'pending',
    spaceId: 'p1',
    createdAt: at('06:00'),
    accessNotes: 'Code 42',
  };
  await openParking({ session, now: at('07:00') });
  expect(screen.getByText('Code 42')).toBeTruthy();
  expect(screen.queryByRole('timer')).toBeNull();
  await press('Cancel booking');
  await screen.findByText('Keep booking');
  fireEvent.press(screen.getAllByText('Cancel booking').at(-1));
  expect(await screen.findByText('No car is parked')).toBeTruthy();
});
