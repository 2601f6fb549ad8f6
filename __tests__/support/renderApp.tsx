import {act, render, screen} from '@testing-library/react-native';
import App from '../../App';
import {createWorld} from './world';

/** Moves the fake clock on, and lets the app do all that follows. */
export const pass = (milliseconds = 0) =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

export async function renderApp(world = createWorld()) {
  render(<App ports={world.phone.ports} />);
  await pass();
  return world;
}

export async function restartApp(world) {
  screen.unmount();
  await pass();
  await renderApp(world);
}
