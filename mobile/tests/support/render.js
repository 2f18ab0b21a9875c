import { createNavigationContainerRef } from '@react-navigation/native';
import { render, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { createQueryClient } from '../../api/queryCache';
import { AppNavigator } from '../../navigation/AppNavigator';
import { AppProviders } from '../../navigation/AppProviders';
import { TAB_SCREENS } from '../../navigation/screens';
import { storedValue } from '../../utils/storage';
import { tokenStore } from '../../utils/tokenStore';
import { USER, stubBackend } from './backend';

export { USER, refusal } from './backend';

function stateShowing(name, params) {
  const inTab = TAB_SCREENS.some((tab) => tab.name === name);
  const tabs = {
    name: 'Tabs',
    state: { routes: [inTab ? { name, params } : { name: 'Parking' }] },
  };
  return { routes: inTab ? [tabs] : [tabs, { name, params }] };
}

/**
 * Renders an element inside the app's providers. `answers` and `now` are those of `stubBackend`,
 * unless a `backend` is given. `user: null` starts signed out.
 */
export async function renderWithProviders(element, { answers, now, user = USER, backend } = {}) {
  backend ??= stubBackend(answers, { user: user ?? USER, now });
  if (user)
    await Promise.all([tokenStore.write('token'), storedValue('user', { version: 1 }).write(user)]);
  const queryClient = createQueryClient();
  const view = render(
    <AppProviders queryClient={queryClient}>
      <View testID="providers-ready">{element}</View>
    </AppProviders>,
  );
  await waitFor(() => view.getByTestId('providers-ready'));
  return { backend, queryClient, unmount: view.unmount };
}

/** Opens the whole app at a screen, with its `params`. Stacked screens lie over the Parking tab. */
export async function renderScreen(name, { params, ...options } = {}) {
  const navigation = createNavigationContainerRef();
  const app = <AppNavigator ref={navigation} initialState={stateShowing(name, params)} />;
  return { ...(await renderWithProviders(app, options)), navigation };
}
