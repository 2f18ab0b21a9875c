// Stand-ins for the native modules. A test may mock any of them again in its own file.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { tokenStore } from '../../utils/tokenStore';

configure({ asyncUtilTimeout: 15_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-constants', () => ({ expoConfig: { extra: { apiUrl: 'http://backend.test' } } }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-image', () => ({ Image: require('react-native').View }));
jest.mock('@react-native-vector-icons/material-design-icons', () => 'Icon');

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

jest.mock('expo-location', () => {
  const denied = async () => ({ status: 'denied', granted: false, canAskAgain: true });
  return {
    Accuracy: { Balanced: 3 },
    getForegroundPermissionsAsync: jest.fn(denied),
    requestForegroundPermissionsAsync: jest.fn(denied),
    getLastKnownPositionAsync: jest.fn(async () => null),
    getCurrentPositionAsync: jest.fn(() => new Promise(() => {})),
    watchPositionAsync: jest.fn(async () => ({ remove() {} })),
  };
});

jest.mock('expo-notifications', () => require('./notifications'));

// Hosts `MapView` and `Marker` elements, whose refs have the methods as spies.
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  const methods = Object.fromEntries(
    ['animateToRegion', 'animateCamera', 'fitToCoordinates', 'redraw'].map((name) => [
      name,
      jest.fn(),
    ]),
  );
  const standIn = (name) =>
    function StandIn({ ref, ...props }) {
      useImperativeHandle(ref, () => methods);
      return createElement(name, props);
    };
  return {
    __esModule: true,
    default: standIn('MapView'),
    Marker: standIn('Marker'),
    PROVIDER_GOOGLE: 'google',
    methods,
  };
});

// FlashList draws nothing until it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(80),
  };
});

beforeEach(async () => {
  onlineManager.setOnline(true);
  require('./notifications').scheduled.clear();
  await Promise.all([AsyncStorage.clear(), tokenStore.clear()]);
});
