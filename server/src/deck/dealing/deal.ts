import {DECK_SIZE, REFILL_BELOW, type Reason} from '@tapedrop/contract';
import type {CatalogueIndex, IndexedAlbum} from '../index/CatalogueIndex';
import {draw} from './draw';
import {eligibilityFor, type AlbumTest} from './eligibility';
import {Hand} from './Hand';
import type {ListenerRecord} from './listener';
import {rankerFor} from './ranking';
import {reasonsFor} from './reasons';
import {scoreOf} from './score';
import {Taste} from './taste';

export interface QueuedCard {
  albumId: number;
  /** An undo put it back. Such cards lie on top of the others. */
  undone: boolean;
}

export interface DealtCard extends QueuedCard {
  score: number;
  reasons: Reason[];
}

export interface Queue {
  /** Top card first. */
  cards: QueuedCard[];
  /** Fill the deck now, without waiting for it to run low. */
  topUp: boolean;
}

/** The queued cards that may stay. */
function hold(taste: Taste, isEligible: AlbumTest, cards: QueuedCard[]): Hand {
  const {catalogue} = taste;
  const hand = new Hand(taste);
  for (const {albumId, undone} of cards) {
    const [album] = catalogue
      .findAlbums([albumId])
      .map(slot => catalogue.albumAt(slot))
      .filter(isEligible);
    if (
      album &&
      (undone || (taste.reaches(album) && !hand.hasArtistOf(album)))
    ) {
      hand.add(album);
    }
  }
  return hand;
}

/** A skipped artist's other albums are drawn only when nothing else is left. */
function fill(taste: Taste, isEligible: AlbumTest, hand: Hand): void {
  const {catalogue, listener, shelfArtists} = taste;
  const skipped = new Set(
    catalogue
      .findAlbums(listener.skippedIds)
      .map(album => catalogue.artistOf(album))
      .filter(artist => !shelfArtists.has(artist)),
  );
  const isFresh: AlbumTest = album =>
    !skipped.has(album.artist) && isEligible(album);
  for (const admits of [isFresh, isEligible]) {
    if (hand.room > 0) {
      draw(taste, rankerFor(taste, admits), hand);
    }
  }
}

/** A listener's deck, top card first: the queued cards that still hold, then any new ones. */
export function deal(
  catalogue: CatalogueIndex,
  listener: ListenerRecord,
  queue: Queue = {cards: [], topUp: true},
): DealtCard[] {
  const taste = new Taste(catalogue, listener);
  const isEligible = eligibilityFor(taste);
  const hand = hold(taste, isEligible, queue.cards);
  const held = hand.albums.length;
  if (held < (queue.topUp ? DECK_SIZE : REFILL_BELOW)) {
    fill(taste, isEligible, hand);
  }

  const reasonsOf = reasonsFor(taste);
  function toCard(album: IndexedAlbum): DealtCard {
    const reasons = reasonsOf(album);
    return {
      albumId: album.id,
      undone: queue.cards.some(
        card => card.undone && card.albumId === album.id,
      ),
      score: scoreOf(taste, album),
      reasons: reasons.length > 0 ? reasons : [{kind: 'restored'}],
    };
  }
  const cards = hand.albums.map(toCard);
  return [
    ...cards.slice(0, held),
    ...cards.slice(held).sort((a, b) => b.score - a.score),
  ];
}
