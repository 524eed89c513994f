import { parseSettings } from './settings';

const environment = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project-id',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
  EXPO_PUBLIC_LINK_ORIGIN: 'https://kafila.example/',
};

describe('parseSettings', () => {
  it('removes the trailing slash of the link origin', () => {
    expect(parseSettings(environment)).toMatchObject({
      ok: true,
      linkOrigin: 'https://kafila.example',
    });
  });

  it.each([
    ['EXPO_PUBLIC_FIREBASE_API_KEY', undefined],
    ['EXPO_PUBLIC_FIREBASE_APP_ID', ' '],
    ['EXPO_PUBLIC_LINK_ORIGIN', 'http://kafila.example'],
  ])('names %s when its value is %j', (name, value) => {
    expect(parseSettings({ ...environment, [name]: value })).toEqual({
      ok: false,
      invalidNames: [name],
    });
  });
});
