import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import App from './App';

// In a browser the sign-in page returns to this app in a pop-up, which hands the code to its opener.
maybeCompleteAuthSession();

registerRootComponent(App);
