import {connect} from '../support/rows';
import {FRIDAY, FRIDAY_MORNING, setUpDropScene, titlesOf} from './dropScene';

const scene = setUpDropScene();
let band;
let listener;

beforeEach(async () => {
  band = await scene.artist('Glass Harbour');
  const quiet = [await scene.artist(), await scene.artist()];
  listener = await scene.followerOf([band, ...quiet]);
});

const named = artist => ({id: String(artist.id), name: artist.name});

test('a drop covers Saturday through Friday, for followed artists only', async () => {
  for (const day of ['01', '02', '08', '09']) {
    await scene.release(band, day, {release_date: `2027-01-${day}`});
  }
  const similar = await scene.artist();
  await scene.release(similar, 'By a related artist');
  await scene.db.query('update artists set related_ids = $2 where id = $1', [
    band.id,
    [similar.id],
  ]);
  await scene.buildAt(FRIDAY_MORNING);

  const drop = await listener.drop();
  expect(drop.weekOf).toBe(FRIDAY);
  expect(titlesOf(drop)).toEqual(['02', '08']);
  expect(drop.entries[0]).toMatchObject({
    via: null,
    reasons: [{kind: 'followed', artist: named(band)}],
  });
});

test.each(['member', 'solo', 'side_project', 'collaborator'])(
  'a %s connection brings an album via the followed artist',
  async relation => {
    const other = await scene.artist();
    const through = relation === 'side_project' ? 'Ada Marlow' : null;
    await connect(scene.db, band, other, {relation, through_name: through});
    await scene.release(other, 'Second Summer');
    await scene.buildAt(FRIDAY_MORNING);

    expect((await listener.drop()).entries).toMatchObject([
      {
        via: 'Glass Harbour',
        reasons: [{kind: 'connection', artist: named(band), relation, through}],
      },
    ]);
  },
);

test('case 22: an album by two artists is in the drop once', async () => {
  const partner = await scene.artist('Ash');
  await connect(scene.db, band, partner, {relation: 'collaborator'});
  await scene.release(partner, 'Together', {
    credited_ids: [partner.id, band.id],
  });
  const followsBoth = await scene.followerOf([partner, band]);
  await scene.buildAt(FRIDAY_MORNING);

  const followed = artist => ({kind: 'followed', artist: named(artist)});
  expect((await listener.drop()).entries).toMatchObject([
    {via: null, reasons: [followed(band)]},
  ]);
  expect((await followsBoth.drop()).entries).toMatchObject([
    {via: null, reasons: [followed(partner), followed(band)]},
  ]);
});

test('of many links, the three closest are the reasons', async () => {
  const busy = await scene.artist();
  const follows = [];
  for (const [name, columns] of Object.entries({
    A: {relation: 'collaborator'},
    B: {relation: 'side_project'},
    C: {relation: 'member', ended: true},
    D: {relation: 'member'},
  })) {
    follows.push(await scene.artist(name));
    await connect(scene.db, follows.at(-1), busy, columns);
  }
  await scene.release(busy, 'Everywhere');
  await scene.release(band, 'Their own');
  const fan = await scene.followerOf([band, ...follows]);
  await scene.buildAt(FRIDAY_MORNING);

  const [own, connected] = (await fan.drop()).entries;
  expect([own.via, connected.via]).toEqual([null, 'D']);
  expect(connected.reasons.map(({artist}) => artist.name)).toEqual([
    'D',
    'C',
    'B',
  ]);
});

test('acceptance check 4: pre-release label', async () => {
  scene.setNow('2027-01-06T12:00Z');
  await scene.announce(band, 'Soon');
  await scene.buildAt(FRIDAY_MORNING);

  expect((await listener.drop()).entries).toMatchObject([
    {album: {availableTrackCount: 4, trackCount: 11, isPreRelease: true}},
  ]);
});

test('a pre-release is in a drop when first seen and in its release week', async () => {
  scene.setNow('2027-01-06T12:00Z');
  await scene.announce(band, 'Soon');
  await scene.buildAt('2027-02-12T06:00Z');

  const {weeks} = await listener.drop();
  expect(weeks.filter(week => week.albumCount > 0)).toMatchObject([
    {weekOf: '2027-02-05'},
    {weekOf: FRIDAY},
  ]);
});

test('case 23: New Year’s Day stays in 2027 in Los Angeles', async () => {
  await scene.release(band, 'New Year', {release_date: '2027-01-01'});
  const angeleno = await scene.followerOf([band], {
    timezone: 'America/Los_Angeles',
  });

  expect(await angeleno.drop()).toMatchObject({
    weekOf: '2027-01-01',
    entries: [{album: {releaseDate: '2027-01-01'}}],
  });
});

test.each([
  ['is found to be live', "update albums set hidden_reason = 'live'"],
  [
    'turns out to be from 2009',
    "update albums set release_date = '2009-05-01'",
  ],
  ['is postponed', "update albums set release_date = '2027-03-05'"],
  ['is by an artist now unfollowed', 'delete from followed_artists'],
])('an album that %s leaves the drop and its notice', async (_, change) => {
  await scene.release(band, 'Doubtful');
  await scene.buildAt(FRIDAY_MORNING);
  expect(titlesOf(await listener.drop())).toEqual(['Doubtful']);

  await scene.db.query(`${change} where artist_id = $1`, [band.id]);

  const drop = await listener.drop();
  expect(drop.entries).toEqual([]);
  expect(drop.weeks[0]).toMatchObject({albumCount: 0, unseenCount: 0});
  expect(await listener.notice()).toBeNull();
});

test('a rebuild brings a new follow into that week alone', async () => {
  const found = await scene.artist();
  await scene.release(found, 'Last week');
  await scene.release(found, 'This week', {release_date: '2027-01-15'});
  await scene.buildAt('2027-01-15T06:00Z');
  await listener.drop();
  await listener.change({follow: [String(found.id)]});

  expect(titlesOf(await listener.rebuild())).toEqual(['This week']);
  expect(titlesOf(await listener.drop(FRIDAY))).toEqual([]);
  expect(titlesOf(await listener.rebuild(FRIDAY))).toEqual(['Last week']);
});

test.each([
  ['2027-01-02', 404, /2027-01-02 is not the Friday of/],
  ['2030-01-04', 404, /last 12 drops/],
  ['friday', 400, /week.*date like/],
])(
  'asking for the week %s names the mistake',
  async (week, status, message) => {
    const {body} = await listener.http
      .get('/drop')
      .query({week})
      .expect(status);
    expect(body.message).toMatch(message);
    await listener.http.post('/drop/rebuild').send({week}).expect(status);
  },
);
