import {FRIDAY, FRIDAY_MORNING, setUpDropScene, titlesOf} from './dropScene';

const scene = setUpDropScene();
let band;
let listener;

beforeEach(async () => {
  band = await scene.artist();
  listener = await scene.followerOf([band]);
});

const weekIn = (drop, weekOf) =>
  drop.weeks.find(week => week.weekOf === weekOf);

describe('the notice', () => {
  test('is due from Friday 06:00 until the drop is seen', async () => {
    await scene.release(band, 'One');
    await scene.release(band, 'Two');
    const neighbour = await scene.followerOf([band]);
    await scene.buildAt('2027-01-08T05:59Z');
    expect(await listener.notice()).toBeNull();

    await scene.buildAt(FRIDAY_MORNING);
    await listener.drop();
    expect(await listener.notice()).toEqual({weekOf: FRIDAY, albumCount: 2});

    await listener.see(FRIDAY);
    expect(await listener.notice()).toBeNull();
    expect(await neighbour.notice()).not.toBeNull();
  });

  test('acceptance check 11: empty drop', async () => {
    await scene.release(band, 'Last month', {release_date: '2026-12-04'});
    await scene.buildAt(FRIDAY_MORNING);

    expect(await listener.notice()).toBeNull();
    expect(await listener.drop()).toMatchObject({weekOf: FRIDAY, entries: []});
  });

  test('is not due with the toggle off', async () => {
    await scene.release(band, 'One');
    await listener.change({notifyFriday: false});
    await scene.buildAt(FRIDAY_MORNING);

    expect(await listener.notice()).toBeNull();
    expect(weekIn(await listener.drop(), FRIDAY).unseenCount).toBe(1);
  });

  test('does not come again after a rebuild', async () => {
    await scene.release(band, 'One');
    await scene.buildAt(FRIDAY_MORNING);
    await listener.see(FRIDAY);
    await scene.release(band, 'Two');

    expect(titlesOf(await listener.rebuild())).toEqual(['One', 'Two']);
    expect(await listener.notice()).toBeNull();
  });

  test('does not wait for the worker', async () => {
    await scene.release(band, 'One');
    scene.setNow(FRIDAY_MORNING);

    expect(await listener.notice()).toEqual({weekOf: FRIDAY, albumCount: 1});
  });
});

describe('a late album', () => {
  beforeEach(async () => {
    await scene.buildAt(FRIDAY_MORNING);
    await listener.drop();
  });

  test.each([
    ['a pull to refresh', () => listener.rebuild()],
    ['the next Friday', () => scene.buildAt('2027-01-15T06:00Z')],
  ])(
    'case 20: is added to its own week by %s, with no notice',
    async (_, build) => {
      scene.setNow('2027-01-11T09:00Z');
      await scene.release(band, 'Late');
      await build();

      expect(await listener.notice()).toBeNull();
      expect(weekIn(await listener.drop(), FRIDAY).lateCount).toBe(1);
      expect(titlesOf(await listener.drop(FRIDAY))).toEqual(['Late']);

      await listener.see(FRIDAY);
      await scene.buildAt('2027-01-22T06:00Z');
      expect(weekIn(await listener.drop(), FRIDAY)).toMatchObject({
        albumCount: 1,
        unseenCount: 0,
        lateCount: 0,
      });
    },
  );

  test('has four weeks to reach the catalogue', async () => {
    await scene.buildAt('2027-01-29T06:00Z');
    scene.setNow('2027-02-05T05:59Z');
    await scene.release(band, 'Just in time');
    scene.setNow('2027-02-05T06:01Z');
    await scene.release(band, 'Too late');
    await scene.buildAt('2027-02-19T06:00Z');

    expect(titlesOf(await listener.drop(FRIDAY))).toEqual(['Just in time']);
    expect(titlesOf(await listener.rebuild(FRIDAY))).toEqual(['Just in time']);
  });

  test('may be one whose import was under way during the build', async () => {
    await scene.release(band, 'Racing', {first_seen_at: '2027-01-08T05:59Z'});
    await scene.buildAt('2027-01-15T06:00Z');

    expect(titlesOf(await listener.drop(FRIDAY))).toEqual(['Racing']);
  });
});
