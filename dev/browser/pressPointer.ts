import {setTimeout as sleep} from 'node:timers/promises';
import type {CDPSession, Locator} from 'playwright-core';

const MOVE_INTERVAL_MS = 16;
/** A pan gesture has activated by the time that the pointer has moved this far. */
const ACTIVATION_DISTANCE = 20;

const EVENT_TYPES = {
  down: {mouse: 'mousePressed', touch: 'touchStart'},
  move: {mouse: 'mouseMoved', touch: 'touchMove'},
  up: {mouse: 'mouseReleased', touch: 'touchEnd'},
} as const;

type PointerType = 'mouse' | 'touch';

interface PressedPointer {
  /** Events carry explicit timestamps, so the velocity does not depend on machine load. */
  moveHorizontally(distance: number, durationMs: number): Promise<void>;
  release(): Promise<void>;
}

export interface PointerTarget {
  cdpSession: CDPSession;
  center: {x: number; y: number};
}

/** Runs a query in the page, so benchmarks call it before they record. */
export async function locateTarget(element: Locator): Promise<PointerTarget> {
  const page = element.page();
  const cdpSession = await page.context().newCDPSession(page);
  const box = await element.boundingBox();
  if (!box) {
    throw new Error(`element is not visible: ${element}`);
  }
  return {
    cdpSession,
    center: {x: box.x + box.width / 2, y: box.y + box.height / 2},
  };
}

/** Presses at `center` through Chromium's input pipeline. */
export async function pressTarget(
  {cdpSession, center}: PointerTarget,
  pointerType: PointerType,
): Promise<PressedPointer> {
  const point = {...center};

  const dispatchEvent = (
    phase: keyof typeof EVENT_TYPES,
    timestamp?: number,
  ) =>
    pointerType === 'mouse'
      ? cdpSession.send('Input.dispatchMouseEvent', {
          type: EVENT_TYPES[phase].mouse,
          ...point,
          button: 'left',
          clickCount: 1,
          timestamp,
        })
      : cdpSession.send('Input.dispatchTouchEvent', {
          type: EVENT_TYPES[phase].touch,
          touchPoints: phase === 'up' ? [] : [{...point}],
          timestamp,
        });

  await dispatchEvent('down');
  const startX = point.x;
  const pendingMoves: Promise<unknown>[] = [];
  return {
    async moveHorizontally(distance, durationMs) {
      const startTime = Date.now();
      const stepCount = Math.ceil(durationMs / MOVE_INTERVAL_MS);
      for (let step = 1; step <= stepCount; step++) {
        await sleep(MOVE_INTERVAL_MS);
        // Chromium merges queued moves, and a pan ignores the distance of the move that activates it.
        const mustAwaitMove = Math.abs(point.x - startX) < ACTIVATION_DISTANCE;
        point.x += distance / stepCount;
        const timestampSec = (startTime + step * MOVE_INTERVAL_MS) / 1000;
        pendingMoves.push(dispatchEvent('move', timestampSec));
        if (mustAwaitMove) {
          await Promise.all(pendingMoves);
        }
      }
    },
    async release() {
      await Promise.all([...pendingMoves, dispatchEvent('up')]);
    },
  };
}

/** Presses the centre of `element`. */
export async function pressPointer(
  element: Locator,
  pointerType: PointerType,
): Promise<PressedPointer> {
  return pressTarget(await locateTarget(element), pointerType);
}
