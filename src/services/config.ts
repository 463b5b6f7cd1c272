import { z } from 'zod/v3';
import type { AppConfig } from '../types/setup';

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_APP_ID: z.string().min(1),
  EXPO_PUBLIC_FUNCTIONS_URL: z.string().url(),
  EXPO_PUBLIC_SUPPORT_EMAIL: z.string().email(),
});

/** Throws an error that names each missing or malformed variable. */
export function parseConfig(environment: Record<string, unknown>): AppConfig {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    const names = Object.keys(result.error.flatten().fieldErrors).join(', ');
    throw new Error(`Missing or malformed environment variables: ${names}. See .env.example.`);
  }
  const values = result.data;
  return {
    firebase: {
      apiKey: values.EXPO_PUBLIC_FIREBASE_API_KEY,
      authDomain: values.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
      projectId: values.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: values.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    functionsUrl: values.EXPO_PUBLIC_FUNCTIONS_URL.replace(/\/+$/, ''),
    supportEmail: values.EXPO_PUBLIC_SUPPORT_EMAIL,
  };
}

export function readConfig(): AppConfig {
  // Expo inlines only variables that are written out in full.
  return parseConfig({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_FUNCTIONS_URL: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
    EXPO_PUBLIC_SUPPORT_EMAIL: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
  });
}
