import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../utils/theme';

/** True inside a tab, where the tab bar floats over the content. */
export const InTabContext = createContext(false);

export const tabBarBottom = (safeArea) => Math.max(sizes.tabBarLift, safeArea.bottom);

/** How far the header and the tab bar or home bar reach into the screen. */
export function useFrameInsets() {
  const safeArea = useSafeAreaInsets();
  const inTab = useContext(InTabContext);
  return {
    top: safeArea.top + sizes.header,
    bottom: inTab ? tabBarBottom(safeArea) + sizes.tabBar : safeArea.bottom,
  };
}
