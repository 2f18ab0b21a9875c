import { AdventPro_600SemiBold } from '@expo-google-fonts/advent-pro/600SemiBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { AppNavigator } from './navigation/AppNavigator';
import { AppProviders } from './navigation/AppProviders';
import { fonts } from './utils/theme';

export default function App() {
  const [loaded, failed] = useFonts({ [fonts.wordmark]: AdventPro_600SemiBold });
  return (
    <AppProviders>
      <StatusBar style="dark" />
      {(loaded || failed) && <AppNavigator />}
    </AppProviders>
  );
}
