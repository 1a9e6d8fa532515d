import { parseConfiguration as parseFunctionsConfiguration } from '@/functions/src/configuration';
import { parseConfiguration as parseAppConfiguration } from '@/lib/services/configuration';

const firebaseVariables = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
};

test('the app names every missing variable', () => {
  expect(() => parseAppConfiguration({})).toThrow(/FIREBASE_API_KEY[\s\S]*FIREBASE_PROJECT_ID/);
});

test('the app has no default map or search host', () => {
  const configuration = parseAppConfiguration({
    ...firebaseVariables,
    EXPO_PUBLIC_MAP_STYLE_URL: '',
  });
  expect(configuration).toMatchObject({ mapStyleUrl: undefined, placeSearchUrl: undefined });
});

test('the app names a malformed address', () => {
  expect(() =>
    parseAppConfiguration({ ...firebaseVariables, EXPO_PUBLIC_PLACE_SEARCH_URL: 'photon' }),
  ).toThrow('EXPO_PUBLIC_PLACE_SEARCH_URL');
});

test('the functions have no default host', () => {
  expect(parseFunctionsConfiguration({ SMTP_URL: '' })).toEqual({
    mail: null,
    analyzer: null,
    push: null,
    ice: { stunUrls: [], turn: null },
  });
});

test('the functions name a variable that a configured address needs', () => {
  expect(() => parseFunctionsConfiguration({ TURN_URLS: 'turn:turn.example.test' })).toThrow(
    'TURN_SECRET',
  );
});
