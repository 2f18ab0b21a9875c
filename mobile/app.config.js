// Settings that differ between builds come from the environment: API_URL, APP_ID and the two
// Google Maps keys. Without a key iOS draws Apple's map, and Android none.
const { version } = require('./package.json');

const { API_URL = 'http://127.0.0.1:3000', APP_ID = 'app.kerbwise' } = process.env;
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;

const name = 'Kerbwise';
const BRAND = '#512da8';

module.exports = {
  name,
  version,
  slug: 'kerbwise',
  scheme: 'kerbwise',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      NSLocalNetworkUsageDescription: `${name} reaches a test server on your local network.`,
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND },
    // Without it, Android 12 and later may show the reminder after the parking has ended.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-font',
    'expo-web-browser',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/adaptive-icon.png', color: BRAND }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 120, backgroundColor: '#ffffff' },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: `${name} uses your location to show parking prices near you.`,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: `${name} uses the photos that you choose to show your parking space.`,
        cameraPermission: `${name} uses the camera to photograph your parking space.`,
        microphonePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
  ],
  extra: {
    apiUrl: API_URL,
    googleMaps: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
  },
};
