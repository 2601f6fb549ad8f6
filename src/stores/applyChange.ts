import type {Card, Deck, Profile, Shelf, ShelfItem} from '@tapedrop/contract';
import type {Change} from '../types/changes';

const cardsWithout = (deck: Deck, albumId: string) =>
  deck.cards.filter(card => card.album.id !== albumId);

export const withOnTop = (deck: Deck, card: Card): Deck => ({
  ...deck,
  cards: [card, ...cardsWithout(deck, card.album.id)],
});

export function applyToDeck(deck: Deck, change: Change): Deck {
  switch (change.action) {
    case 'keep':
    case 'skip':
    case 'add':
      return {...deck, cards: cardsWithout(deck, change.albumId)};
    case 'undo':
      return withOnTop(deck, change.local.card);
    default:
      return deck;
  }
}

// Items are matched by album: another phone may have shelved it first, under another id.
const holds = (item: ShelfItem, albumId: string) => item.album.id === albumId;

export function applyToShelf(shelf: Shelf, change: Change): Shelf {
  const {items} = shelf;
  switch (change.action) {
    case 'keep':
    case 'add':
      return items.some(item => holds(item, change.albumId))
        ? shelf
        : {...shelf, items: [change.local.item, ...items]};
    case 'undo':
      return {
        ...shelf,
        items: items.filter(item => item.id !== change.swipeId),
      };
    case 'remove':
      return {
        ...shelf,
        items: items.filter(item => !holds(item, change.local.albumId)),
      };
    case 'listened': {
      const {listened, local} = change;
      const mark = (item: ShelfItem) =>
        holds(item, local.albumId)
          ? {...item, listened, listenedAt: local.listenedAt}
          : item;
      return {...shelf, items: items.map(mark)};
    }
    default:
      return shelf;
  }
}

export const applyToProfile = (profile: Profile, change: Change): Profile =>
  change.action === 'prefer' ? {...profile, ...change.preferences} : profile;
