import {parseReleaseConfig} from '../../src/native/releaseConfig';

test('accepts an HTTPS origin', () => {
  const expected = {
    apiBaseUrl: 'https://api.example.com',
    sentryDsn: '',
    googleWebClientId: '',
  };

  const actual = parseReleaseConfig(expected);

  expect(actual).toEqual(expected);
});

test.each(['', 'http://api.example.com', 'https://api.example.com/v1'])(
  'rejects the apiBaseUrl "%s"',
  apiBaseUrl => {
    expect(() =>
      parseReleaseConfig({apiBaseUrl, sentryDsn: '', googleWebClientId: ''}),
    ).toThrow('apiBaseUrl in release.json must be an HTTPS origin');
  },
);
