import { fireEvent, screen } from '@testing-library/react-native';
import { USER, refusal, renderScreen } from '../support/render';

test('a failed sign-in says why and can be retried', async () => {
  const { backend } = await renderScreen('Parking', {
    user: null,
    answers: { 'POST /auth/sign-in': refusal(503, 'unavailable') },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByText(/briefly unavailable/);

  backend.answers['POST /auth/sign-in'] = { token: 'new', user: USER };
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByRole('tab', { name: 'Parking' })).toBeSelected();
});
