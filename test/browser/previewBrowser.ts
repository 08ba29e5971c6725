import express from 'express';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { chromium, type BrowserContextOptions, type Page } from 'playwright-core';
import { RECORD_PREFIX } from '../../dev/standIns/browserStorage';
import type { Language } from '../../src/translations/translator';
import { FakeStorage } from '../fakes/FakeStorage';
import { START_EPOCH_MS } from '../support/MatchDriver';
import { seedStorage, type StorageSeed } from '../support/seedStorage';

const PHONE = { width: 390, height: 844 };

/** What `dev/emulation/` adds to the preview. */
export interface Emulation {
  fontScale?: number;
  showsKeyboard?: boolean;
}

interface PageOptions extends BrowserContextOptions, Emulation {
  language?: Language;
  showsTv?: boolean;
  seed?: StorageSeed;
  /** The device clock when the page opens. */
  nowMs?: number;
}

interface PreviewPage {
  page: Page;
  /** Uncaught errors and `console.error` messages. */
  errors: string[];
}

export type PreviewBrowser = Awaited<ReturnType<typeof startPreviewBrowser>>;

/** Serves `dev/dist/` on loopback and starts Chromium, from `CHROMIUM_PATH` or the PATH. */
export async function startPreviewBrowser() {
  const server = express().use(express.static('dev/dist')).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic'] });

  async function openPage({
    language = 'en',
    showsTv,
    fontScale,
    showsKeyboard,
    seed = {},
    nowMs = START_EPOCH_MS,
    ...contextOptions
  }: PageOptions = {}): Promise<PreviewPage> {
    const storage = new FakeStorage();
    await seedStorage(storage, seed);
    const localStorage = [...storage.items].map(([key, value]) => ({ name: RECORD_PREFIX + key, value }));
    const context = await browser.newContext({
      viewport: showsTv ? { width: 1440, height: 880 } : PHONE,
      timezoneId: 'Asia/Jerusalem',
      storageState: { cookies: [], origins: [{ origin, localStorage }] },
      ...contextOptions,
    });
    await context.addInitScript(
      `{ const getNow = Date.now; Date.now = () => getNow() + ${nowMs - Date.now()}; }`,
    );
    const page = await context.newPage();
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on(
      'console',
      (message) =>
        message.type() === 'error' &&
        !message.location().url.endsWith('favicon.ico') &&
        errors.push(message.text()),
    );
    const parameters = new URLSearchParams({ language });
    if (showsTv) parameters.set('tv', '1');
    if (fontScale) parameters.set('fontScale', String(fontScale));
    if (showsKeyboard) parameters.set('keyboard', '1');
    await page.goto(`${origin}/?${parameters}`);
    await page.getByTestId('app-root').waitFor();
    return { page, errors };
  }

  async function close() {
    await browser.close();
    server.close();
  }

  return { openPage, close };
}

/** The element with `testId` on the top screen; the screens below it stay in the document, hidden. */
export function findVisible(page: Page, testId: string) {
  return page.getByTestId(testId).filter({ visible: true }).first();
}

/** Presses the element with each of `testIds`, in order, on the top screen or dialog. */
export async function clickButtons(page: Page, ...testIds: string[]) {
  for (const testId of testIds)
    await page.locator(`[data-testid="${testId}"]:visible:not([aria-hidden=true] *)`).first().click();
}
