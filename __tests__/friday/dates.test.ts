import {execFileSync} from 'node:child_process';

// A process has one zone for life, so this runs in another.
const PROGRAM = `
  const {t} = require('./src/i18n').default;
  const {wordDate} = require('./src/i18n/wordDate');
  console.log(new Date('2027-01-01').getFullYear(), wordDate(t, '2027-01-01', 'fullDate'));
`;

test('case 23: 1 January 2027 reads so in Los Angeles, where that instant is still 2026', () => {
  const output = execFileSync(
    process.execPath,
    ['--import', 'tsx', '--eval', PROGRAM],
    {
      env: {...process.env, TZ: 'America/Los_Angeles', FORCE_COLOR: '0'},
      encoding: 'utf8',
    },
  );
  expect(output.trim().split(/\s/)).toEqual(['2026', '1', 'Jan', '2027']);
});
