import {randomBytes} from 'node:crypto';

/** A loopback port that nothing listens on, so a part that was not handed in is simply down. */
const NOWHERE = '127.0.0.1:1';

/** Settings for a server that talks only to this machine, at full speed. */
export const localSettings = (
  overrides: Record<string, string>,
): Record<string, string> => ({
  SMTP_URL: `smtp://${NOWHERE}`,
  MAIL_FROM: 'Tapedrop <hello@tapedrop.test>',
  CODE_SECRET: randomBytes(32).toString('hex'),
  OPERATOR_CONTACT: 'dev@tapedrop.test',
  DEEZER_URL: `http://${NOWHERE}`,
  DEEZER_INTERVAL_MS: '0',
  MUSICBRAINZ_URL: `http://${NOWHERE}`,
  MUSICBRAINZ_INTERVAL_MS: '0',
  ...overrides,
});

// A blank setting falls back to the server's own default.
export const REAL_PACE = {DEEZER_INTERVAL_MS: '', MUSICBRAINZ_INTERVAL_MS: ''};
export const LIVE_SERVICES = {
  ...REAL_PACE,
  DEEZER_URL: '',
  MUSICBRAINZ_URL: '',
};
