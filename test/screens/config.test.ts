import { parseConfig } from '../../src/services/config';

const ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: 'ayari.example',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_FUNCTIONS_URL: 'https://functions.ayari.example/',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'support@ayari.example',
};

test('the error names each missing or malformed variable', () => {
  const environment = {
    ...ENVIRONMENT,
    EXPO_PUBLIC_FIREBASE_APP_ID: undefined,
    EXPO_PUBLIC_SUPPORT_EMAIL: 'x',
  };
  expect(() => parseConfig(environment)).toThrow(
    'variables: EXPO_PUBLIC_FIREBASE_APP_ID, EXPO_PUBLIC_SUPPORT_EMAIL.',
  );
});

test('the functions URL loses its trailing slash', () => {
  expect(parseConfig(ENVIRONMENT).functionsUrl).toBe('https://functions.ayari.example');
});
