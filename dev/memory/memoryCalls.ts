import {
  MIN_FOLLOWS,
  type Card,
  type Drop,
  type Edit,
  type ShelfSource,
  type Verdict,
} from '@tapedrop/contract';
import {Failure} from '../../src/services/Failure';
import {newShelfItem} from '../../src/stores/shelfStore';
import type {ListenerBackend} from '../../src/types/backend';
import {ARTISTS, GENRES, trackOf} from './fixtures';
import type {MemoryData} from './memoryData';

/** Answers from fixed data and records edits. It deals, filters and validates nothing. */
export function createMemoryCalls(
  data: MemoryData,
  edits: Edit[],
): ListenerBackend {
  const swiped = new Map<string, Card>();
  const revision = () => data.profile.revision;

  function find(albumId: string) {
    const found = [
      ...data.cards,
      ...swiped.values(),
      ...data.drops.flatMap(drop => drop.entries),
      ...data.shelf.map(({album}) => ({
        album,
        reasons: [{kind: 'kept' as const}],
      })),
    ].find(({album}) => album.id === albumId);
    if (!found) {
      throw new Failure('not_found');
    }
    return found;
  }

  function shelve(id: string, albumId: string, source: ShelfSource) {
    if (!data.shelf.some(item => item.album.id === albumId)) {
      data.shelf = [
        newShelfItem(id, find(albumId).album, source),
        ...data.shelf,
      ];
    }
  }

  function apply(edit: Edit) {
    switch (edit.action) {
      case 'undo': {
        const card = swiped.get(edit.swipeId);
        data.cards = card ? [card, ...data.cards] : data.cards;
        data.shelf = data.shelf.filter(item => item.id !== edit.swipeId);
        break;
      }
      case 'listened':
        data.shelf = data.shelf.map(item =>
          item.id === edit.itemId ? {...item, listened: edit.listened} : item,
        );
        break;
      case 'remove':
        data.shelf = data.shelf.filter(item => item.id !== edit.itemId);
        break;
      default: {
        const card = data.cards.find(({album}) => album.id === edit.albumId);
        if (card) {
          swiped.set(edit.id, card);
          data.cards = data.cards.filter(other => other !== card);
        }
        if (edit.action !== 'skip') {
          shelve(
            edit.id,
            edit.albumId,
            edit.action === 'add' ? edit.source : 'deck',
          );
        }
      }
    }
  }

  async function applyEdits(batch: Edit[]): Promise<Verdict> {
    const newEdits = batch.filter(
      edit => !edits.some(({id}) => id === edit.id),
    );
    newEdits.forEach(apply);
    edits.push(...newEdits);
    data.profile = {...data.profile, revision: revision() + newEdits.length};
    return {revision: revision(), refused: []};
  }

  async function getDrop(week?: string): Promise<Drop> {
    const drop = data.drops.find(({weekOf}) => !week || weekOf === week);
    if (!drop) {
      throw new Failure('not_found');
    }
    const weeks = data.drops.map(
      ({weekOf, entries, unseenCount = 0, lateCount = 0}) => ({
        weekOf,
        albumCount: entries.length,
        unseenCount,
        lateCount,
      }),
    );
    return {
      weekOf: drop.weekOf,
      entries: drop.entries,
      building: data.building,
      weeks,
    };
  }

  return {
    getProfile: async () => data.profile,
    async changeProfile({follow = [], unfollow = [], ...fields}) {
      const artists = [
        ...data.profile.artists.filter(
          ({id}) => ![...follow, ...unfollow].includes(id),
        ),
        ...ARTISTS.filter(({id}) => follow.includes(id)),
      ];
      const onboarded = artists.length >= MIN_FOLLOWS;
      data.profile = {
        ...data.profile,
        ...fields,
        artists,
        onboarded,
        revision: revision() + 1,
      };
      return data.profile;
    },
    getConnections: async () => ({
      connections: data.connections,
      building: data.building,
    }),
    signOut: async () => {},
    deleteAccount: async () => {},

    getGenres: async () => ({genres: GENRES}),
    searchArtists: async query => ({
      artists: ARTISTS.filter(({name}) =>
        name.toLowerCase().includes(query.toLowerCase()),
      ),
    }),
    async getAlbum(albumId) {
      const {album, reasons} = find(albumId);
      const tracks =
        data.tracks[albumId] ??
        Array.from({length: album.trackCount}, (_, index) =>
          trackOf(albumId, index + 1),
        );
      return {album, reasons, tracks};
    },

    getDeck: async () => ({
      cards: data.cards,
      building: data.building,
      distance: data.profile.distance,
      revision: revision(),
    }),
    sendSwipes: applyEdits,

    getShelf: async () => ({items: data.shelf, revision: revision()}),
    sendShelfEdits: applyEdits,
    sendRemovals: applyEdits,

    getDrop,
    rebuildDrop: getDrop,
    async markDropSeen(weekOf) {
      data.drops = data.drops.map(drop =>
        drop.weekOf === weekOf ? {weekOf, entries: drop.entries} : drop,
      );
    },
    getDropNotice: async () => ({notice: data.notice}),
  };
}
