import {act, fireEvent, screen} from '@testing-library/react-native';
import {pass, renderApp} from './renderApp';
import {createWorld} from './world';

const TYPING_PAUSE_MS = 300;

export async function tap(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, {name}));
  await pass();
}

export async function fill(label, text, pauseMs = TYPING_PAUSE_MS) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pass(pauseMs);
}

export async function openTab(name) {
  fireEvent.press(screen.getByLabelText(new RegExp(`^${name}(,|$)`)));
  await pass();
}

/** Calls `emitEvent` (a disconnect, a delayed response) inside `act`, then flushes pending updates. */
export async function triggerEvent(emitEvent) {
  act(() => {
    emitEvent();
  });
  await pass();
}

export async function leaveAndReturn({setInForeground}) {
  await triggerEvent(() => setInForeground(false));
  await triggerEvent(() => setInForeground(true));
}

/** Starts the app on a server that holds `data`, and opens that tab. */
export async function startOnTab(name, data) {
  const world = await renderApp(createWorld(data));
  await openTab(name);
  return world;
}
