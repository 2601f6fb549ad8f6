import {getApiUrl} from '../../scripts/apiUrl';

describe('a debug build', () => {
  const NODE_ENV = 'development';

  test('defaults to the local dev server', () => {
    expect(getApiUrl({NODE_ENV})).toBe('http://localhost:3000');
  });

  test('reads the dev server port from PORT', () => {
    expect(getApiUrl({NODE_ENV, PORT: '4100'})).toBe('http://localhost:4100');
  });

  test('accepts an HTTP URL in TAPEDROP_API_URL', () => {
    const url = 'http://mac.local:3000';

    expect(getApiUrl({NODE_ENV, TAPEDROP_API_URL: url})).toBe(url);
  });
});

describe('a release build', () => {
  const NODE_ENV = 'production';

  test.each([
    ['https://api.example.com', 'https://api.example.com'],
    [' HTTPS://API.example.com/ ', 'https://api.example.com'],
    ['https://example.com:8443/tapedrop/', 'https://example.com:8443/tapedrop'],
  ])('normalizes %p to %p', (url, expectedUrl) => {
    expect(getApiUrl({NODE_ENV, TAPEDROP_API_URL: url})).toBe(expectedUrl);
  });

  test.each([
    undefined,
    '',
    'api.example.com',
    'localhost:3000',
    'http://api.example.com',
    'https://me:secret@api.example.com',
    'https://api.example.com?key=1',
  ])('rejects %p with an error that names TAPEDROP_API_URL', url => {
    expect(() => getApiUrl({NODE_ENV, TAPEDROP_API_URL: url})).toThrow(
      'TAPEDROP_API_URL',
    );
  });
});

test('a build without NODE_ENV is validated as a release build', () => {
  expect(() => getApiUrl({})).toThrow('TAPEDROP_API_URL');
});
