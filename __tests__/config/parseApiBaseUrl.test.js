import { parseApiBaseUrl } from '@config/parseApiBaseUrl';

describe('parseApiBaseUrl', () => {
  test.each([
    'https://windrow.example.org',
    'https://windrow.example.org/',
    ' HTTPS://windrow.example.org ',
  ])('normalizes %j', value => {
    expect(parseApiBaseUrl(value, { isHttpAllowed: false })).toBe(
      'https://windrow.example.org',
    );
  });

  test.each([
    undefined,
    '',
    'https://',
    'windrow.example.org',
    'http://windrow.example.org',
  ])('rejects %j in a release build', value => {
    expect(() => parseApiBaseUrl(value, { isHttpAllowed: false })).toThrow(
      'API_BASE_URL must be an https URL',
    );
  });

  test('accepts http in a debug build', () => {
    expect(
      parseApiBaseUrl('http://localhost:9000', { isHttpAllowed: true }),
    ).toBe('http://localhost:9000');
  });
});
