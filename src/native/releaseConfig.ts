import * as v from 'valibot';

const releaseConfigSchema = v.object({
  apiBaseUrl: v.pipe(
    v.string(),
    v.regex(
      /^https:\/\/[^\s/]+$/,
      'apiBaseUrl in release.json must be an HTTPS origin with no path, such as https://api.example.com',
    ),
  ),
  /** Empty to send no crash reports. */
  sentryDsn: v.string(),
  /** The audience of Google's ID tokens. Empty to offer no Google sign-in. */
  googleWebClientId: v.string(),
});

export function parseReleaseConfig(json: unknown) {
  return v.parse(releaseConfigSchema, json);
}
