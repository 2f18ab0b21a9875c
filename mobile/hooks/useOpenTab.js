import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Gives `openTab(name, params)`, which closes the stacked screens on the way. */
export function useOpenTab() {
  const navigation = useNavigation();
  return useCallback(
    (screen, params) => navigation.navigate('Tabs', { screen, params }, { pop: true }),
    [navigation],
  );
}
