import { loadConfig } from './config';

const input = {
  applicationId: 'app.salueng',
  firebase: { apiKey: 'key', appId: '1:2:web:3', projectId: 'salueng' },
  google: {
    webClientId: '1-web.apps.googleusercontent.com',
    iosClientId: '1-ios.apps.googleusercontent.com',
  },
  apple: {
    appId: '1234567890',
    servicesId: 'app.salueng.signin',
    redirectUrl: 'https://example.com/apple',
  },
  productIds: { monthly: 'premium.monthly', annual: 'premium.annual' },
  links: {
    terms: 'https://example.com/terms',
    privacy: 'https://example.com/privacy',
  },
};

test('returns a complete configuration with a numeric Apple app id', () => {
  expect(loadConfig(input)).toEqual({
    ...input,
    apple: { ...input.apple, appId: 1234567890 },
  });
});

test('names every empty or absent value', () => {
  const firebase = { apiKey: '', appId: '1:2:web:3' };

  expect(() => loadConfig({ ...input, firebase })).toThrow(
    'production.config.json is invalid: firebase.apiKey is missing; firebase.projectId is missing.',
  );
});

test('names a malformed value', () => {
  const links = { ...input.links, terms: 'example.com/terms' };

  expect(() => loadConfig({ ...input, links })).toThrow(
    'links.terms must be an https URL',
  );
});
