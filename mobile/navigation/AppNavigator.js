import { PRODUCT_NAME } from '@kerbwise/rules/product';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useAccount } from '../context/AccountContext';
import { PositionProvider } from '../context/PositionContext';
import { useSessionUpkeep } from '../hooks/sessions/useSessionUpkeep';
import { InTabContext } from '../hooks/useFrameInsets';
import { SignInScreen } from '../screens/account/SignInScreen';
import { colors } from '../utils/theme';
import { PATHS, STACKED_SCREENS, TAB_SCREENS } from './screens';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.white },
};
const LINKING = { enabled: Platform.OS === 'web', prefixes: [], config: PATHS };
const AT_THE_MAP = { routes: [{ name: 'Tabs' }] };
const DOCUMENT_TITLE = { formatter: () => PRODUCT_NAME };
// Each page draws its own floating header.
const SCREEN_OPTIONS = { headerShown: false };

function Tabs() {
  useSessionUpkeep();
  return (
    <InTabContext value>
      <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
        {TAB_SCREENS.map(({ name, component }) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
      </Tab.Navigator>
    </InTabContext>
  );
}

/** `container` is passed on to the `NavigationContainer`, such as an `initialState`. */
export function AppNavigator(container) {
  const { user } = useAccount();
  // Signing in always opens the map, whatever address a browser was left at.
  const [initialState, setInitialState] = useState();
  if (!user && !initialState) setInitialState(AT_THE_MAP);
  if (!user) return <SignInScreen />;
  return (
    <PositionProvider key={user.id}>
      <NavigationContainer
        theme={THEME}
        linking={LINKING}
        documentTitle={DOCUMENT_TITLE}
        initialState={initialState}
        {...container}
      >
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Tabs" component={Tabs} />
          {STACKED_SCREENS.map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </PositionProvider>
  );
}
