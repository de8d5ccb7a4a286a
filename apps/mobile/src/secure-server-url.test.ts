import { expect, test } from 'vitest';
import { secureServerUrl } from './secure-server-url';

test.each([undefined, '', 'http://api.example', 'api.example'])(
  'a release refuses the server address %s',
  (setting) => {
    expect(() => secureServerUrl(setting)).toThrow('https://');
  },
);

test('a trailing slash is dropped', () => {
  expect(secureServerUrl('https://api.example/')).toBe('https://api.example');
});
