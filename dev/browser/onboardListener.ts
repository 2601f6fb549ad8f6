import {setTimeout as sleep} from 'node:timers/promises';
import {newListener, type NewListener} from '../newListener';
import type {Stack} from '../stack';

const POLL_MS = 200;

/** A new listener with the sample's suggested taste, once their deck is built. */
export async function onboardListener(stack: Stack): Promise<NewListener> {
  const listener = await newListener(stack);
  await listener.pressDone();
  while ((await listener.api.getDeck()).building) {
    await sleep(POLL_MS);
  }
  return listener;
}
