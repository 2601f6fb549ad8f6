import {startBrowserRig} from '../../dev/browser';
import {onboardListener} from '../../dev/browser/onboardListener';

// The first test of each file also waits for the catalogue import.
jest.setTimeout(240_000);

/** One stack and one Chromium for a test file. Pages close after each test, and an uncaught error in one fails it. */
export function setUpPhones() {
  let rig;
  const pages = [];

  beforeAll(async () => {
    rig = await startBrowserRig();
  });
  afterAll(() => rig?.stop());
  afterEach(async () => {
    rig.stack.apiFaults.clear();
    const errors = [];
    for (const page of pages.splice(0)) {
      errors.push(...(await page.pageErrors()));
      await page.close();
    }
    expect(errors).toEqual([]);
  });

  async function open(options) {
    const page = await rig.openPhone(options);
    pages.push(page);
    return page;
  }

  return {
    stack: () => rig.stack,
    open,
    async openOnboarded(options) {
      const {session, api} = await onboardListener(rig.stack);
      return {page: await open({...options, session}), api, session};
    },
  };
}
