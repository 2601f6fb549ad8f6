import {localSettings} from '../../../dev/localSettings';
import {readSettings, readWorkerSettings} from '../../src/settings';

const sound = localSettings({DATABASE_URL: 'postgres://localhost/tapedrop'});

test('every missing setting is named at once, and no secret has a default', () => {
  expect(() => readSettings({})).toThrow(
    new Error(
      'DATABASE_URL is not set; OPERATOR_CONTACT is not set; SMTP_URL is not set; ' +
        'MAIL_FROM is not set; CODE_SECRET is not set',
    ),
  );
});

test('the worker asks for no mail setting or secret', () => {
  expect(() => readWorkerSettings({})).toThrow(
    new Error('DATABASE_URL is not set; OPERATOR_CONTACT is not set'),
  );
});

test.each([
  ['DATABASE_URL', 'mysql://ada:secret@db/x', 'must be a postgres:// address'],
  ['SMTP_URL', 'localhost:25', 'must be an smtp:// or smtps:// address'],
  ['CODE_SECRET', 'secret', 'must be at least 32 random characters'],
  ['PORT', 'eighty', 'must be a whole number from 0 to 65535'],
  ['PORT', '70000', 'must be a whole number from 0 to 65535'],
  ['TRUSTED_PROXIES', 'true', 'must be a whole number from 0 to 10'],
  ['MAIL_FROM', '  ', 'is not set'],
])('%s=%s is refused without quoting it', (name, value, fault) => {
  expect(() => readSettings({...sound, [name]: value})).toThrow(
    new Error(`${name} ${fault}`),
  );
});

test('a blank setting takes its default, and outer spaces are dropped', () => {
  expect(
    readSettings({...sound, DEEZER_INTERVAL_MS: '', LOG_LEVEL: ' warn\r'}),
  ).toMatchObject({DEEZER_INTERVAL_MS: 125, LOG_LEVEL: 'warn'});
});
