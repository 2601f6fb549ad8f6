import {range} from 'es-toolkit';
import {DeezerService} from '../../src/catalogue/services/DeezerService';
import {MusicBrainzService} from '../../src/catalogue/services/MusicBrainzService';
import {ServiceUnavailable} from '../../src/catalogue/services/ServiceUnavailable';

const ALBUM_ROW = {
  id: 7,
  title: 'Thaw',
  record_type: 'album',
  release_date: '2026-05-08',
};
const BUSY_BODY = {error: 'The MusicBrainz web server is currently busy.'};

const createReply = (body, status = 200) => ({
  status,
  body: typeof body === 'string' ? body : JSON.stringify(body),
  location: null,
});

const stubTransport = (body, status) =>
  jest.fn(async (_path, _query, read) => read(createReply(body, status)));

const parseAlbumList = (body, status) =>
  new DeezerService(stubTransport(body, status)).albumsOf(1);

const createNextUrl = index =>
  `https://deezer.invalid/artist/1/albums?index=${index}`;

describe('DeezerService', () => {
  test.each([
    [{error: {code: 4, message: 'Quota limit exceeded'}}, 200],
    [{error: {code: 700}}, 200],
    ['<h1>Back soon</h1>', 200],
    ['', 200],
    [{data: []}, 403],
  ])('throws ServiceUnavailable for %j with HTTP %i', async (body, status) => {
    await expect(parseAlbumList(body, status)).rejects.toThrow(
      ServiceUnavailable,
    );
  });

  test.each([{}, {error: 'new shape'}, {data: [{albumId: 7}]}])(
    'throws for the unknown list format %j',
    async body => {
      await expect(parseAlbumList(body)).rejects.toThrow('data');
    },
  );

  test('skips invalid rows', async () => {
    const albums = await parseAlbumList({data: [null, {id: 'x'}, ALBUM_ROW]});
    expect(albums).toMatchObject([{id: 7}]);
  });

  test('reads an invalid date as null', async () => {
    const data = [{...ALBUM_ROW, release_date: '2026-02-30'}];
    expect(await parseAlbumList({data})).toMatchObject([{releaseDate: null}]);
  });

  test('removes characters that PostgreSQL cannot store', async () => {
    const data = [{...ALBUM_ROW, title: 'Nul\0byte\ud800'}];
    expect(await parseAlbumList({data})).toMatchObject([{title: 'Nul byte'}]);
  });

  test('keeps a signed preview URL unchanged and reads its expiry', async () => {
    const preview =
      'https://deezer.invalid/api/1/1/a.mp3?hdnea=exp=1800000000~acl=/api/1/1/a.mp3*~data=user_id=0,application_id=42~hmac=00ff';
    const deezer = new DeezerService(
      stubTransport({data: [{title: 'Thaw', preview}]}),
    );
    expect(await deezer.tracksOf(1)).toMatchObject([
      {previewUrl: preview, previewExpiresAt: '2027-01-15T08:00:00.000Z'},
    ]);
  });

  test('stops paging when `next` does not advance', async () => {
    const page = {data: [ALBUM_ROW], next: createNextUrl(0)};
    expect(await parseAlbumList(page)).toHaveLength(1);
  });

  test('stops paging after 1,000 rows', async () => {
    const deezer = new DeezerService(async (_path, query, read) =>
      read(
        createReply({
          data: Array(100).fill(ALBUM_ROW),
          next: createNextUrl(Number(query.get('index')) + 100),
        }),
      ),
    );
    expect(await deezer.albumsOf(1)).toHaveLength(1000);
  });
});

describe('MusicBrainzService', () => {
  test.each([
    [BUSY_BODY, 200],
    [BUSY_BODY, 503],
    ['<h1>Bad gateway</h1>', 502],
  ])('throws ServiceUnavailable for %j with HTTP %i', async (body, status) => {
    const musicBrainz = new MusicBrainzService(stubTransport(body, status));
    await expect(musicBrainz.artistsLinkedTo([1])).rejects.toThrow(
      ServiceUnavailable,
    );
    await expect(musicBrainz.genreNames()).rejects.toThrow(ServiceUnavailable);
  });

  test.each([400, 414])(
    'does not treat an HTML page with HTTP %i as an outage',
    async status => {
      const musicBrainz = new MusicBrainzService(
        stubTransport('<h1>Error</h1>', status),
      );
      await expect(musicBrainz.artistsLinkedTo([1])).rejects.not.toBeInstanceOf(
        ServiceUnavailable,
      );
    },
  );

  test('splits an album search whose URL would be too long', async () => {
    const transport = stubTransport({count: 0, 'release-groups': []});
    const albums = range(20).map(index => ({
      artistName: 'ずっと真夜中でいいのに',
      title: `${'タイムマシンが壊れる前に'.repeat(3)} ${index}`,
    }));
    await new MusicBrainzService(transport).searchAlbumsByName(albums);

    const queryStrings = transport.mock.calls.map(([, query]) => String(query));
    expect(queryStrings.filter(query => query.length > 4100)).toEqual([]);
    expect(queryStrings.join().match(/releasegroup/g)).toHaveLength(
      albums.length,
    );
  });
});
