import { fireEvent, screen } from '@testing-library/react-native';
import { refusal } from '../support/backend';
import { renderScreen } from '../support/render';

const owed = (amountMinor, forfeitable) => ({
  code: 'earnings_owed',
  currency: 'EUR',
  amountMinor,
  forfeitable,
});
const deleteButton = () => screen.getByRole('button', { name: 'Delete for good' });

async function openDeletion(blockers) {
  const { backend } = await renderScreen('Profile', {
    answers: { 'GET /account/blockers': blockers, 'DELETE /account': '' },
  });
  await fireEvent.press(await screen.findByRole('button', { name: 'Delete account' }));
  return backend;
}

test('a small balance is given up only by ticking its amount', async () => {
  const backend = await openDeletion([owed(240, true)]);
  const consent = await screen.findByText('I give up €2.40');
  expect(deleteButton()).toBeDisabled();
  await fireEvent.press(consent);
  await fireEvent.press(deleteButton());
  await screen.findByRole('button', { name: 'Sign in' });
  expect(backend.callsTo('DELETE /account')).toMatchObject([{ params: { forfeit: true } }]);
});

test('a blocker that arises at the last moment is named, and the user stays', async () => {
  const backend = await openDeletion([]);
  await screen.findByText(/cannot be undone/);
  backend.answers['DELETE /account'] = refusal(409, 'deletion_blocked');
  backend.answers['GET /account/blockers'] = [owed(5000, false)];
  await fireEvent.press(deleteButton());
  await screen.findByText(/We owe you €50.00/);
  expect(deleteButton()).toBeDisabled();
  expect(backend.callsTo('DELETE /account')).toMatchObject([{ params: { forfeit: false } }]);
});
