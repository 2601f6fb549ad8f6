import {Logger, runOnce} from 'graphile-worker';
import {inTransaction} from '../../src/database/pool';
import {dropJobs} from '../../src/drop/dropJobs';
import {
  FRIDAY,
  FRIDAY_MORNING,
  JOINED,
  setUpDropScene,
  titlesOf,
} from './dropScene';

const scene = setUpDropScene();
let band;

beforeEach(async () => {
  band = await scene.artist();
});

async function join(timezone = 'UTC') {
  const listener = await scene.followerOf([band], {timezone});
  await listener.drop();
  return listener;
}

const minuteBefore = instant => Date.parse(instant) - 60_000;

test.each([
  ['Pacific/Kiritimati', '2027-01-07T16:00Z', FRIDAY],
  ['Asia/Katmandu', '2027-01-08T00:15Z', FRIDAY],
  ['Pacific/Pago_Pago', '2027-01-08T17:00Z', FRIDAY],
  ['America/Los_Angeles', '2027-03-12T14:00Z', '2027-03-12'],
  ['America/Los_Angeles', '2027-03-19T13:00Z', '2027-03-19'],
  // These two change their clocks in the night before the drop.
  ['Asia/Jerusalem', '2027-03-26T03:00Z', '2027-03-26'],
  ['Africa/Cairo', '2027-10-29T04:00Z', '2027-10-29'],
])('in %s a drop is built at %s', async (timezone, instant, weekOf) => {
  const listener = await join(timezone);
  await scene.buildAt(minuteBefore(instant));

  expect(await scene.buildAt(instant)).toBe(1);
  expect(await scene.buildAt(instant)).toBe(0);
  expect((await listener.drop()).weekOf).toBe(weekOf);
});

test('flying west back into Thursday keeps the drop and builds no second one', async () => {
  const listener = await join('Pacific/Auckland');
  expect(await scene.buildAt('2027-01-07T17:00Z')).toBe(1);
  await listener.change({timezone: 'Pacific/Honolulu'});

  expect((await listener.drop()).weekOf).toBe(FRIDAY);
  expect(await scene.buildAt('2027-01-08T16:00Z')).toBe(0);
});

test('flying east past Friday 06:00 misses no drop', async () => {
  const listener = await join('Pacific/Honolulu');
  expect(await scene.buildAt('2027-01-08T12:00Z')).toBe(0);
  await listener.change({timezone: 'Pacific/Auckland'});

  expect(await scene.buildAt('2027-01-08T12:15Z')).toBe(1);
});

test('after downtime each missed Friday has its drop, and the last its notice', async () => {
  const listener = await join();
  const fridays = [FRIDAY, '2027-01-15', '2027-01-22'];
  for (const friday of fridays) {
    await scene.release(band, friday, {release_date: friday});
  }

  expect(await scene.buildAt('2027-01-24T10:00Z')).toBe(3);
  expect(await listener.notice()).toEqual({
    weekOf: '2027-01-22',
    albumCount: 1,
  });
  for (const friday of fridays) {
    expect(titlesOf(await listener.drop(friday))).toEqual([friday]);
  }
});

test('the history keeps 12 weeks', async () => {
  const listener = await join();
  await scene.buildAt('2027-06-04T06:00Z');
  await scene.buildAt('2027-06-11T06:00Z');

  const {weeks} = await listener.drop();
  expect(weeks).toHaveLength(12);
  expect([weeks[0].weekOf, weeks[11].weekOf]).toEqual([
    '2027-06-11',
    '2027-03-26',
  ]);
});

test('several workers build each drop once, over several chunks', async () => {
  const album = await scene.release(band, 'For everyone');
  await scene.db.query(
    `with listeners as (
       insert into users (email, onboarded_at)
       select n || '@example.com', $1 from generate_series(1, 8000) n returning id)
     insert into followed_artists (user_id, artist_id) select id, $2 from listeners`,
    [JOINED, band.id],
  );
  expect(await scene.buildAt(JOINED)).toBe(8000);

  const counts = await Promise.all(
    [1, 2, 3].map(() => scene.buildAt(FRIDAY_MORNING)),
  );

  expect(counts[0] + counts[1] + counts[2]).toBe(8000);
  const {rows} = await scene.db.query(
    'select count(*) from drops where week_of = $1 and album_ids = $2',
    [FRIDAY, [album.id]],
  );
  expect(rows).toEqual([{count: 8000}]);
});

test('an account being deleted or edited holds up nobody else', async () => {
  const [leaving, busy] = [await join(), await join(), await join()];

  await inTransaction(scene.db, async tx => {
    await tx.query('delete from users where id = $1', [leaving.id]);
    await tx.query('update users set distance = 0 where id = $1', [busy.id]);
    expect(await scene.buildAt(FRIDAY_MORNING)).toBe(1);
  });

  expect(await scene.buildAt('2027-01-08T06:15Z')).toBe(1);
});

test('the scheduled job builds the drops that are due', async () => {
  await join();
  scene.setNow(FRIDAY_MORNING);
  const {tasks, schedule} = dropJobs(scene.context);
  await scene.db.query('select graphile_worker.add_job($1)', [
    schedule[0].task,
  ]);

  await runOnce({
    pgPool: scene.db,
    taskList: tasks,
    noHandleSignals: true,
    logger: new Logger(() => () => {}),
  });

  const {rows} = await scene.db.query('select max(week_of) from drops');
  expect(rows).toEqual([{max: FRIDAY}]);
});
