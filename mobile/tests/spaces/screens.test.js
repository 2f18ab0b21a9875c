import { gridOf } from '@kerbwise/rules/availability';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { SpaceInfoSection } from '../../screens/spaces/SpaceInfoSection';
import { USER, refusal, renderScreen, renderWithProviders } from '../support/render';
import { NOW, SPACE } from './fixtures';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const PATH = `/spaces/${SPACE.id}`;
const PHOTO = {
  id: '00000000-0000-4000-8000-0000000000cc',
  small: '/photos/s',
  large: '/photos/l',
};
const BOOKING = {
  id: 'booking',
  plate: 'B-KW1',
  state: 'pending',
  start: '2027-01-11T10:00:00Z',
  plannedEnd: '2027-01-11T12:00:00Z',
  leaveBy: '2027-01-11T12:00:00Z',
};
const NEWS = [{ id: 7, spaceId: SPACE.id, sessionId: BOOKING.id, kind: 'booked' }];

const open = (name, answers, options) =>
  renderScreen(name, {
    now: NOW,
    params: { spaceId: SPACE.id },
    answers: {
      'GET /spaces': [SPACE],
      'GET /host-news': [],
      [`PATCH ${PATH}`]: ({ body }) => ({ ...SPACE, ...body }),
      ...answers,
    },
    ...options,
  });
async function press(name) {
  fireEvent.press(await waitFor(() => screen.queryByLabelText(name) ?? screen.getByText(name)));
}
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function saved(backend) {
  await screen.findByText('My spaces');
  return backend.callsTo(`PATCH ${PATH}`)[0].body;
}

test('a new space takes its currency from the pin, and a lost answer is retried under one key', async () => {
  const street = {
    name: 'Storgatan',
    address: 'Malmö, Sweden',
    kind: 'street',
    lat: 55.6,
    lng: 13,
  };
  const region = { timezone: 'Europe/Stockholm', currency: 'SEK' };
  const answers = [refusal(503, 'unavailable'), { ...SPACE, status: 'draft' }];
  const { backend } = await open(
    'EditSpace',
    {
      'GET /geocode': [street],
      'GET /geocode/reverse': ({ params }) => ({ ...street, ...params, ...region }),
      'POST /spaces': () => answers.shift(),
      [`POST ${PATH}/submit`]: { ...SPACE, status: 'review' },
    },
    { params: undefined },
  );
  await type('Address', 'storg');
  await press('Storgatan');
  fireEvent(screen.getByTestId('map-frame'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  const moved = { latitude: 55.6012, longitude: 13.0034, longitudeDelta: 0.004 };
  fireEvent(screen.UNSAFE_getByType('MapView'), 'regionChangeComplete', moved);
  await press('The entrance is here');
  await screen.findByText('Adjust the pin');
  await type('Title', 'Yard');
  await type('Hourly rate', '15');
  await screen.findByText(/Driver pays SEK.15, you get SEK.12/);

  await press('Submit');
  await press('OK');
  await press('Submit');
  await screen.findByText('Sent for review');
  const [first, second] = backend.callsTo('POST /spaces');
  expect(second.body).toMatchObject({
    address: 'Storgatan, Malmö, Sweden',
    lat: 55.6012,
    lng: 13.0034,
    ratePerHourMinor: 1500,
  });
  expect(second.headers['Idempotency-Key']).toHaveLength(36);
  expect(second.headers['Idempotency-Key']).toBe(first.headers['Idempotency-Key']);
});

test('a new price shows what the host keeps, and is all that is sent', async () => {
  const { backend } = await open('EditSpace');
  await type('Hourly rate', '2,50');
  await screen.findByText('Driver pays €2.50, you get €2.00');
  await press('Save');
  expect(await saved(backend)).toEqual({ ratePerHourMinor: 250 });
});

test('the grid takes a preset, a whole day, a drag over two days and a single hour', async () => {
  const { backend } = await open('EditSpace');
  await press('Weekends');
  await press('Sunday');

  const [monday] = screen.getAllByTestId('day-strip');
  const touch = (x, y) => ({ nativeEvent: { locationX: x, pageX: x + 90, pageY: y } });
  fireEvent(monday, 'layout', { nativeEvent: { layout: { width: 240 } } });
  monday.props.onStartShouldSetResponderCapture(touch(85, 300));
  expect(monday.props.onMoveShouldSetResponderCapture(touch(95, 330))).toBe(false);
  expect(monday.props.onMoveShouldSetResponderCapture(touch(100, 302))).toBe(true);
  act(() => void monday.props.onResponderGrant(touch(100, 302)));
  act(() => monday.props.onResponderMove(touch(200, 400)));
  act(() => monday.props.onResponderMove(touch(115, 344)));

  await press('Tuesday: 08:00–12:00');
  await press('12:00–13:00');
  await press('Done');
  await press('Save');
  expect((await saved(backend)).availability).toEqual(
    gridOf((day, hour) => day === 5 || (day < 2 && hour >= 8 && hour < 12 + day)),
  );
});

test('a refused photo costs neither the form nor the other photos', async () => {
  const answers = [refusal(422, 'too_many_pixels'), PHOTO];
  const { backend } = await open('EditSpace', { 'POST /photos': () => answers.shift() });
  await type('Access notes (optional)', 'Gate 4711');
  await press('Take a photo');
  await screen.findByText(/Allow the camera/);

  const assets = [{ uri: 'file:///panorama.jpg' }, { uri: 'file:///gate.jpg' }];
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets });
  await press('Choose photos');
  await screen.findByLabelText('Remove photo 1');
  expect(screen.getByText('A photo can have 50 megapixels at most.')).toBeTruthy();

  await press('Save');
  await press('Save and send for review');
  expect(await saved(backend)).toEqual({ accessNotes: 'Gate 4711', photos: [PHOTO.id] });
});

test('a refused edit names the bookings, and is still there after a restart', async () => {
  const stranded = refusal(409, 'booking_stranded', { bookings: [BOOKING] });
  const { unmount } = await open('EditSpace', { [`PATCH ${PATH}`]: stranded });
  await press('Monday');
  await press('Save');
  await screen.findByText(/does not fit bookings[^]*B-KW1: .*11:00/);
  unmount();

  await open('EditSpace');
  await screen.findByLabelText('Monday: Closed');
  await press('Discard them');
  await screen.findByLabelText('Monday: All day');
});

test('a new booking is a dot until its list is opened, where it can be cancelled', async () => {
  let news = NEWS;
  const { backend } = await open('Host', {
    'GET /host-news': () => news,
    'POST /host-news/seen': () => ((news = []), ''),
    [`GET ${PATH}/bookings`]: [BOOKING],
    [`POST ${PATH}/bookings/booking/cancel`]: { ...BOOKING, state: 'cancelled' },
  });
  await screen.findByLabelText('Host, with news');
  await press('Bookings');
  await screen.findByText('New');
  await press('Cancel booking: B-KW1');
  await screen.findByText('Cancel the booking of B-KW1?');
  fireEvent.press(screen.getAllByText('Cancel booking').at(-1));
  await screen.findByText('Cancelled. The driver pays nothing.');
  expect(backend.callsTo('POST /host-news/seen').map(({ body }) => body)).toEqual([{ ids: [7] }]);
});

test('a host who wants no news is not asked about any', async () => {
  const user = { ...USER, notifyPrefs: { hostNews: false } };
  const { backend } = await open('Host', { 'GET /host-news': NEWS }, { user });
  await screen.findByText(SPACE.title);
  expect(backend.callsTo('GET /host-news')).toEqual([]);
});

test('a driver sees when a space is free and open, and its rules', async () => {
  const listing = {
    ...SPACE,
    rules: '<b>No vans</b>',
    photoLinks: [PHOTO],
    availability: gridOf((day, hour) => day < 5 && hour >= 8 && hour < 18),
    free: [{ start: NOW, end: '2027-01-11T10:00:00Z' }],
    freeKnownUntil: '2027-01-25T08:00:00Z',
  };
  await renderWithProviders(<SpaceInfoSection spaceId={SPACE.id} />, {
    now: NOW,
    answers: { [`GET ${PATH}/listing`]: listing },
  });
  await screen.findByText(/^Now, until 11:00/);
  for (const text of ['Mon–Fri', '08:00–18:00', 'Sat–Sun', 'Closed', '<b>No vans</b>']) {
    expect(screen.getByText(text)).toBeTruthy();
  }
  expect(screen.getByLabelText('Photo 1 of 1')).toBeTruthy();
});

test('a report that cannot be sent keeps its words for the next try', async () => {
  const route = 'POST /sessions/mine/reports';
  const { backend } = await open(
    'ReportProblem',
    { [route]: {} },
    { params: { sessionId: 'mine' } },
  );
  await press('Send report');
  await screen.findByText('Fill this in');
  await press('The space was taken');
  backend.offline = true;
  await press('Send report');
  await screen.findByText('Not sent');
  backend.offline = false;
  await press('Send report');
  await screen.findByText('We have your report');
  expect(backend.callsTo(route)[0].body).toEqual({ text: 'The space was taken.' });
});
