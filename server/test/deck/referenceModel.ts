import {intersection, sum, union} from 'es-toolkit';

const CONNECTION_WEIGHTS = {
  member: 5,
  solo: 5,
  side_project: 4,
  collaborator: 3,
};
const SWIPE_MEMORY_MS = 180 * 86_400_000;

/** The rules of docs/deck.md, computed naively from a snapshot's rows and sharing no code with dealing. */
export function createReferenceModel(snapshot) {
  const {now, artists, albums, followedIds, pickedGenres, shelvedIds} =
    snapshot;
  const shelvedAlbums = shelvedIds.map(id => albums.get(id));
  const connections = snapshot.connections.filter(row =>
    followedIds.includes(row.source_id),
  );

  const getRelatedIds = artistId => artists.get(artistId).related_ids;
  const isRelated = (sourceId, targetId) =>
    getRelatedIds(sourceId).includes(targetId);
  const getAlbumGenres = album =>
    album.genres.length > 0
      ? album.genres
      : artists.get(album.artist_id).genres;

  function getArtistGenres(artistId) {
    const {genres} = artists.get(artistId);
    const ownAlbums = [...albums.values()].filter(
      album => album.artist_id === artistId,
    );
    return genres.length > 0 ? genres : ownAlbums.flatMap(getAlbumGenres);
  }
  const listenerGenres = union(
    pickedGenres,
    followedIds.flatMap(getArtistGenres),
  );

  function isEligible(album) {
    const [today] = now.toISOString().split('T');
    const oldestDate = `${now.getUTCFullYear() - 4}${today.slice(4)}`;
    const swipedAt = snapshot.storedCards.find(
      row => row.album_id === album.id,
    )?.swiped_at;
    return (
      album.hidden_reason === null &&
      album.release_date >= oldestDate &&
      !shelvedIds.includes(album.id) &&
      !(swipedAt && now - Date.parse(swipedAt) < SWIPE_MEMORY_MS) &&
      intersection(album.credited_ids, followedIds).length === 0
    );
  }

  const getStepWeight = (sourceId, targetId) =>
    isRelated(sourceId, targetId)
      ? 10 / (10 + getRelatedIds(sourceId).indexOf(targetId))
      : 0;

  const sumPathWeights = artistId =>
    sum([
      ...connections
        .filter(row => row.artist_id === artistId)
        .map(row => CONNECTION_WEIGHTS[row.relation] * (row.ended ? 0.6 : 1)),
      ...followedIds.map(followedId => getStepWeight(followedId, artistId)),
      ...followedIds.flatMap(followedId =>
        getRelatedIds(followedId)
          .filter(id => !followedIds.includes(id))
          .map(
            id =>
              0.1 * getStepWeight(followedId, id) * getStepWeight(id, artistId),
          ),
      ),
    ]);

  function computeTaste(album) {
    const genres = getAlbumGenres(album);
    const jaccard =
      intersection(genres, listenerGenres).length /
      union(genres, listenerGenres).length;
    const pathWeight = sumPathWeights(album.artist_id);
    return 0.6 * jaccard + 0.4 * (pathWeight / (pathWeight + 2));
  }

  function computeScore(album) {
    const distance = snapshot.distance / 100;
    const maxFans = Math.max(...[...artists.values()].map(row => row.fans));
    const fame =
      Math.log1p(artists.get(album.artist_id).fans) / Math.log1p(maxFans);
    const taste = computeTaste(album);
    const novelty = 1 - taste - 0.3 * fame;
    return (1 - distance) * taste + distance * novelty;
  }

  const isLinked = album =>
    computeTaste(album) > 0 ||
    shelvedAlbums.some(
      ({artist_id}) =>
        artist_id === album.artist_id || isRelated(artist_id, album.artist_id),
    );

  /** The id of an artist in a reason, or NaN if the name is not that artist's. */
  const resolveId = ({id, name}) =>
    artists.get(Number(id)).name === name ? Number(id) : NaN;
  const isFollowed = artist => followedIds.includes(resolveId(artist));

  const reasonChecks = {
    connection: (reason, album) =>
      connections.some(
        row =>
          row.source_id === resolveId(reason.artist) &&
          row.artist_id === album.artist_id &&
          row.relation === reason.relation &&
          row.source_is_member === reason.followedIsMember &&
          row.ended === reason.ended &&
          row.through_name === reason.through,
      ),
    related: ({artist, through}, album) =>
      isFollowed(artist) &&
      (through === null || isRelated(resolveId(artist), resolveId(through))) &&
      isRelated(resolveId(through ?? artist), album.artist_id),
    shelf: ({artist, sameArtist}, album) =>
      shelvedAlbums.some(row => row.artist_id === resolveId(artist)) &&
      (sameArtist
        ? resolveId(artist) === album.artist_id
        : isRelated(resolveId(artist), album.artist_id)),
    genre: ({genre, artists: named}, album) =>
      getAlbumGenres(album).includes(genre) &&
      (named.length > 0 || pickedGenres.includes(genre)) &&
      named.every(
        artist =>
          isFollowed(artist) &&
          getArtistGenres(resolveId(artist)).includes(genre),
      ),
    newGenre: ({genre}, album) =>
      getAlbumGenres(album).includes(genre) &&
      !listenerGenres.includes(genre) &&
      !shelvedAlbums.flatMap(getAlbumGenres).includes(genre),
    restored: (_, album) =>
      !isLinked(album) &&
      snapshot.storedCards.some(
        row => row.album_id === album.id && row.position < 0,
      ),
  };
  const isReasonTrue = (reason, album) =>
    reasonChecks[reason.kind](reason, album);

  return {isEligible, isLinked, computeScore, isReasonTrue};
}
