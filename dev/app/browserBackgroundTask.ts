import type {BackgroundTask} from '../../src/types/ports';

// Far sooner than a phone, so that "run Friday now" on the dev console shows its banner.
const INTERVAL_MS = 5000;

export function createBrowserBackgroundTask(
  work: () => Promise<void>,
): BackgroundTask {
  let timer: ReturnType<typeof setInterval> | undefined;
  return {
    async schedule() {
      clearInterval(timer);
      // As on a phone, a failed run just waits for the next.
      timer = setInterval(() => work().catch(() => {}), INTERVAL_MS);
    },
    cancel: async () => clearInterval(timer),
  };
}
