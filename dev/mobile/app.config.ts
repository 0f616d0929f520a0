import type { ExpoConfig } from 'expo/config';

import appJson from '../../apps/mobile/app.json';

const DEV_APP_ID = 'com.tallypaw.app.dev';

/** The app's own config, with its relative paths resolved from this directory. */
const appConfig: ExpoConfig = JSON.parse(JSON.stringify(appJson.expo), (_, value: unknown) =>
  typeof value === 'string' ? value.replace(/^\.\//, '../../apps/mobile/') : value,
);

const devConfig: ExpoConfig = {
  ...appConfig,
  name: 'Tallypaw Dev',
  slug: 'tallypaw-dev',
  platforms: ['ios', 'android', 'web'],
  ios: { ...appConfig.ios, bundleIdentifier: DEV_APP_ID },
  android: { ...appConfig.android, package: DEV_APP_ID },
  plugins: [
    ...(appConfig.plugins ?? []),
    // The dev app never opens Google's sheet, but the linked library needs its plugin to compile.
    ['react-native-nitro-google-signin', { iosUrlScheme: 'com.googleusercontent.apps.dev' }],
  ],
};

export default devConfig;
