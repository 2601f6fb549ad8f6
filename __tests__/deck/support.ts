import {act, screen, within} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {getAnimatedStyle} from 'react-native-reanimated';
import {albumOf, trackOf} from '../../dev/memory/fixtures';
import {pass, renderApp} from '../support/renderApp';
import {createWorld} from '../support/world';

/** A drag distance, in points, that passes the swipe threshold. */
export const SWIPE_DISTANCE = 160;

export const renderDeck = serverData => renderApp(createWorld(serverData));

export const finishAnimations = () => pass(1500);

export const getTopCard = () => within(screen.getByTestId('top-card'));

export const getTopTitle = () =>
  getTopCard().getByRole('heading').props.children;

export const getButton = name => screen.getByRole('button', {name});

export const getPreviewUrl = albumNumber =>
  trackOf(albumOf(albumNumber).id, 1).previewUrl;

export const getVisibleTitles = () =>
  screen.queryAllByText(/^Album \d+$/).map(title => title.props.children);

export const queryHiddenElement = testID =>
  screen.queryByTestId(testID, {includeHiddenElements: true});

/** Returns the transform of the card at `position`: top, next, keep or skip. */
export function getCardTransform(position) {
  const {transform} = getAnimatedStyle(queryHiddenElement(`${position}-card`));
  return Object.assign({}, ...transform);
}

/** Returns the edits that `server` applied, as strings such as "keep 101". */
export const getAppliedEdits = server =>
  server.edits.map(({action, albumId}) => [action, albumId].join(' ').trim());

/** Fires a whole pan gesture synchronously. `endEvent` overrides fields of its last event. */
export const firePanGesture = (albumNumber, translationX, endEvent) =>
  act(() =>
    fireGestureHandler(getByGestureTestId(`drag-${albumOf(albumNumber).id}`), [
      {state: State.BEGAN, translationX: 0},
      {state: State.ACTIVE, translationX: 0},
      {state: State.ACTIVE, translationX},
      {state: State.END, translationX, velocityX: 0, ...endEvent},
    ]),
  );

export async function dragCard(albumNumber, translationX, endEvent) {
  firePanGesture(albumNumber, translationX, endEvent);
  await pass();
}
