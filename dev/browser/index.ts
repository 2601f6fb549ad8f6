import {randomBytes} from 'node:crypto';
import type {Session} from '@tapedrop/contract';
import type {BrowserContextOptions, Page} from 'playwright-core';
import {createDatabase, dropDatabase} from '../databases';
import {startStack, type Stack} from '../stack';
import {launchChromium} from './chromium';
import {webBuildDir} from './webBuild';

interface PhoneOptions extends BrowserContextOptions {
  /** Without one, the app opens on Welcome. */
  session?: Session;
  /** Runs in the page before the app does. */
  beforeApp?(): void;
}

export interface BrowserRig {
  stack: Stack;
  /** The app in a phone-sized page with storage of its own. */
  openPhone(options?: PhoneOptions): Promise<Page>;
  stop(): Promise<void>;
}

/** Chromium, and the whole stack on a scratch database, serving what `buildWeb` made. */
export async function startBrowserRig(): Promise<BrowserRig> {
  const database = `tapedrop_browser_${randomBytes(4).toString('hex')}`;
  const browser = await launchChromium();
  let stack: Stack | undefined;

  async function stop() {
    await browser.close();
    await stack?.stop();
    await dropDatabase(database);
  }

  try {
    stack = await startStack({
      databaseUrl: await createDatabase(database),
      staticDir: webBuildDir(),
    });
  } catch (error) {
    await stop();
    throw error;
  }
  const origin = stack.apiUrl;

  async function openPhone({session, beforeApp, ...rest}: PhoneOptions = {}) {
    const keychain = {name: 'keychain', value: JSON.stringify(session)};
    const page = await browser.newPage({
      viewport: {width: 390, height: 844},
      timezoneId: 'UTC',
      storageState: {
        cookies: [],
        origins: session ? [{origin, localStorage: [keychain]}] : [],
      },
      ...rest,
    });
    if (beforeApp) {
      await page.addInitScript(beforeApp);
    }
    await page.goto(origin);
    return page;
  }

  return {stack, openPhone, stop};
}
