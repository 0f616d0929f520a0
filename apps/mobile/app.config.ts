import type { ConfigContext } from 'expo/config';

/** Adds the values of one deployment, read from the environment, to app.json. */
export default function createAppConfig({ config }: ConfigContext): ConfigContext['config'] {
  const iosClientId = requireVariable(process.env, 'GOOGLE_IOS_CLIENT_ID');
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return {
    ...config,
    plugins: [...(config.plugins ?? []), ['react-native-nitro-google-signin', { iosUrlScheme }]],
    extra: {
      ...config.extra,
      firebase: {
        apiKey: requireVariable(process.env, 'FIREBASE_API_KEY'),
        projectId: requireVariable(process.env, 'FIREBASE_PROJECT_ID'),
        appId: requireVariable(process.env, 'FIREBASE_APP_ID'),
      },
      google: { webClientId: requireVariable(process.env, 'GOOGLE_WEB_CLIENT_ID'), iosClientId },
    },
  };
}

function requireVariable(environment: NodeJS.ProcessEnv, name: string): string {
  const value = environment[name];
  if (!value) throw new Error(`${name} is not set; see docs/deployment.md`);
  return value;
}
