import {DECK_SIZE, REFILL_BELOW, type Reason} from '@tapedrop/contract';
import type {ArtistSlot} from '../index/ArtistTable';
import type {CatalogueIndex, IndexedAlbum} from '../index/CatalogueIndex';
import {drawAlbums} from './draw';
import {eligibilityFor, type AlbumTest} from './eligibility';
import type {ListenerRecord} from './listener';
import {createReasonFinder} from './reasons';
import {computeScore} from './score';
import {Selection} from './Selection';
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

/** A recently shelved album outweighs a skip of the same artist. */
const findSkippedArtists = ({
  catalogue,
  listener,
  shelfArtists,
}: Taste): Set<ArtistSlot> =>
  new Set(
    catalogue
      .findAlbums(listener.skippedIds)
      .map(album => catalogue.artistOf(album))
      .filter(artist => !shelfArtists.has(artist)),
  );

/** A listener's deck, top card first: the queued cards that are still valid, then any new ones. */
export function dealCards(
  catalogue: CatalogueIndex,
  listener: ListenerRecord,
  queue: Queue = {cards: [], topUp: true},
): DealtCard[] {
  const taste = new Taste(catalogue, listener);
  const isEligible = eligibilityFor(taste);
  const findReasons = createReasonFinder(taste);
  const selection = new Selection(taste.paths);
  const createCard = (album: IndexedAlbum): DealtCard => ({
    albumId: album.id,
    undone: false,
    score: computeScore(taste, album),
    reasons: findReasons(album),
  });

  /** An undone card needs only to be eligible; any other also needs a link and a new artist. */
  function retainCard({albumId, undone}: QueuedCard): DealtCard[] {
    const [album] = catalogue
      .findAlbums([albumId])
      .map(slot => catalogue.albumAt(slot));
    if (!album || !isEligible(album)) {
      return [];
    }
    const card = createCard(album);
    const isLinked = card.reasons.length > 0;
    if (!undone && (!isLinked || selection.hasArtistOf(album))) {
      return [];
    }
    selection.addAlbum(album);
    return [
      {
        ...card,
        undone,
        reasons: isLinked ? card.reasons : [{kind: 'restored'}],
      },
    ];
  }

  function drawCards(isCandidate: AlbumTest): DealtCard[] {
    if (selection.countMissingCards() === 0) {
      return [];
    }
    return drawAlbums(taste, isCandidate, selection)
      .map(createCard)
      .sort((a, b) => b.score - a.score);
  }

  const retained = queue.cards.flatMap(retainCard);
  if (retained.length >= (queue.topUp ? DECK_SIZE : REFILL_BELOW)) {
    return retained;
  }
  const skippedArtists = findSkippedArtists(taste);
  return [
    ...retained,
    ...drawCards(
      album => isEligible(album) && !skippedArtists.has(album.artist),
    ),
    // A skipped artist's other albums fill only the positions that are still empty.
    ...drawCards(isEligible),
  ];
}
