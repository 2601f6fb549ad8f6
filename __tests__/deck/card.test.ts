import {fireEvent, screen} from '@testing-library/react-native';
import {Image} from 'expo-image';
import {AccessibilityInfo} from 'react-native';
import {albumOf, cardOf} from '../../dev/memory/fixtures';
import {tap, triggerEvent} from '../support/gestures';
import {
  getAppliedEdits,
  getTopCard,
  queryHiddenElement,
  renderDeck,
} from './support';

const renderCard = albumOverrides =>
  renderDeck({cards: [cardOf(1, {album: albumOf(1, albumOverrides)})]});

const getCoverUrl = albumNumber => albumOf(albumNumber).coverUrl;

const failCoverLoad = () => fireEvent(screen.UNSAFE_getByType(Image), 'error');

test('a card shows the release year and the track count', async () => {
  await renderCard({releaseDate: '2027-01-01', trackCount: 11});
  expect(getTopCard().getByText('2027 · 11 tracks')).toBeOnTheScreen();
});

test('a pre-release shows its badge', async () => {
  await renderCard({isPreRelease: true});
  expect(getTopCard().getByText('Pre-release')).toBeOnTheScreen();
});

describe('covers', () => {
  test('a null coverUrl renders the placeholder', async () => {
    await renderCard({coverUrl: null});
    expect(queryHiddenElement('blank-tape')).not.toBeNull();
  });

  test('a load error renders the placeholder', async () => {
    await renderCard();
    failCoverLoad();
    expect(queryHiddenElement('blank-tape')).not.toBeNull();
  });

  test('a cover that failed offline is retried on reconnect', async () => {
    const {goOffline, goOnline} = await renderCard();
    await triggerEvent(goOffline);
    failCoverLoad();
    await triggerEvent(goOnline);
    expect(screen.UNSAFE_getByType(Image).props.source).toBe(getCoverUrl(1));
  });

  test('the next three covers are prefetched', async () => {
    const prefetch = jest.spyOn(Image, 'prefetch');
    await renderDeck();
    expect(prefetch).toHaveBeenLastCalledWith([2, 3, 4].map(getCoverUrl));
    await tap('Skip');
    expect(prefetch).toHaveBeenLastCalledWith([3, 4, 5].map(getCoverUrl));
  });
});

describe('screen readers', () => {
  test.each(['keep', 'skip'])('the card has a %s action', async actionName => {
    const {server} = await renderDeck();
    await triggerEvent(() =>
      fireEvent(getTopCard().getByRole('heading'), 'accessibilityAction', {
        nativeEvent: {actionName},
      }),
    );
    expect(getAppliedEdits(server)).toEqual([`${actionName} 101`]);
  });

  test('each swipe and undo is announced with the new top card', async () => {
    await renderDeck();
    const announce = AccessibilityInfo.announceForAccessibility.mockClear();
    await tap('Keep');
    await tap('Skip');
    await tap('Undo');
    expect(announce.mock.calls.flat()).toEqual([
      'Kept. Now Album 2 by Artist 2.',
      'Skipped. Now Album 3 by Artist 3.',
      'Undone. Now Album 2 by Artist 2.',
    ]);
  });

  test('the exiting card and the next card are hidden', async () => {
    await renderDeck();
    await tap('Skip');
    expect(screen.getAllByRole('heading')).toHaveLength(1);
  });
});
