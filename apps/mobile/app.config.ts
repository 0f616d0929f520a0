import type { ConfigContext } from 'expo/config';

/** Adds the values of one deployment, read from the environment, to app.json. */
export default function createAppConfig({ config }: ConfigContext): ConfigContext['config'] {
  const iosClientId = requireVariable('GOOGLE_IOS_CLIENT_ID');
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return {
    ...config,
    plugins: [...(config.plugins ?? []), ['react-native-nitro-google-signin', { iosUrlScheme }]],
    extra: {
      ...config.extra,
      firebase: {
        apiKey: requireVariable('FIREBASE_API_KEY'),
        projectId: requireVariable('FIREBASE_PROJECT_ID'),
        appId: requireVariable('FIREBASE_APP_ID'),
      },
      google: { webClientId: requireVariable('GOOGLE_WEB_CLIENT_ID'), iosClientId },
    },
  };
}

function requireVariable(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set; see docs/deployment.md`);
  return value;
}
