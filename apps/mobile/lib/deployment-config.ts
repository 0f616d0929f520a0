import Constants from 'expo-constants';
import { z } from 'zod';

const deploymentConfigSchema = z.object({
  firebase: z.object({ apiKey: z.string(), projectId: z.string(), appId: z.string() }),
  google: z.object({ webClientId: z.string(), iosClientId: z.string() }),
});

/** Returns the values that app.config.ts read from the environment at build time. */
export function getDeploymentConfig(): z.infer<typeof deploymentConfigSchema> {
  return deploymentConfigSchema.parse(Constants.expoConfig?.extra);
}
