import {setTimeout as pause} from 'node:timers/promises';

/** Repeats a check until it stops throwing, for what another process does in its own time. */
export async function eventually(check, attempts = 800) {
  for (let attempt = 1; ; attempt++) {
    try {
      return await check();
    } catch (error) {
      if (attempt === attempts) {
        throw error;
      }
      await pause(50);
    }
  }
}
