import {
  MAX_REASONS,
  type Album,
  type Artist,
  type Connection,
  type DropEntry,
  type Reason,
  type Relation,
} from '@tapedrop/contract';

const CLOSEST_FIRST: Relation[] = [
  'solo',
  'member',
  'side_project',
  'collaborator',
];

/** A followed artist who brings an album; `connection` is null when it is theirs. */
export interface Link {
  artist: Artist;
  connection: Connection | null;
}

const remoteness = ({connection}: Link) =>
  connection
    ? CLOSEST_FIRST.indexOf(connection.relation) + (connection.ended ? 0.5 : 0)
    : -1;

const toReason = ({artist, connection}: Link): Reason =>
  connection
    ? {kind: 'connection', artist, ...connection}
    : {kind: 'followed', artist};

export function toEntry(album: Album, links: Link[]): DropEntry {
  const closest = links
    .toSorted((a, b) => remoteness(a) - remoteness(b))
    .filter(
      (link, index, all) =>
        all.findIndex(other => other.artist.id === link.artist.id) === index,
    );
  return {
    album,
    via: closest[0]?.connection ? closest[0].artist.name : null,
    reasons: closest.slice(0, MAX_REASONS).map(toReason),
  };
}

/** Sort order: released before pre-release, followed before connected, then artist and title. */
export const compareEntries = (a: DropEntry, b: DropEntry): number =>
  Number(a.album.isPreRelease) - Number(b.album.isPreRelease) ||
  Number(a.via !== null) - Number(b.via !== null) ||
  a.album.artistName.localeCompare(b.album.artistName) ||
  a.album.title.localeCompare(b.album.title);
