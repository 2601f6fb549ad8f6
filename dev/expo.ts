export const EXPO_CLI = require.resolve('expo/bin/cli');

export const expoEnvironment = (apiUrl: string): NodeJS.ProcessEnv => ({
  ...process.env,
  BROWSER: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Otherwise Expo downloads DevTools and announces itself on the network.
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_PUBLIC_API_URL: apiUrl,
});
