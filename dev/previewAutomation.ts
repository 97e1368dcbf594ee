import {
  test as baseTest,
  type Page,
  type PlaywrightTestConfig,
} from '@playwright/test';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {DEVICE_SIZES} from './preview/deviceSizes';
import {
  STAND_IN_KEY_PREFIX,
  type StandInSettings,
} from './standIns/standInSettings';

const port = Number(process.env.PORT ?? 8090);

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory =>
      ['chromium', 'chromium-browser', 'google-chrome'].map(name =>
        path.join(directory, name),
      ),
    );
  const executablePath =
    process.env.CHROMIUM_PATH ??
    candidates.find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH; install it or set CHROMIUM_PATH to its executable',
    );
  }
  return executablePath;
}

/** The Playwright settings that the browser tests and the screenshots share. */
export const previewConfiguration: PlaywrightTestConfig = {
  outputDir: path.join(__dirname, '../out/playwright'),
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  fullyParallel: true,
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: DEVICE_SIZES.phone,
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--enable-unsafe-swiftshader'],
    },
  },
  webServer: {
    command: 'npm run dev',
    cwd: path.join(__dirname, '..'),
    url: `http://127.0.0.1:${port}/app.html`,
    // An empty DATABASE_URL selects the in-memory sync server.
    env: {PORT: String(port), DATABASE_URL: ''},
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
};

/** Sets what the stand-ins do from now on, as the preview's panel does. */
export async function setStandIns(
  page: Page,
  settings: Partial<StandInSettings>,
): Promise<void> {
  await page.evaluate(
    entries =>
      entries.forEach(([key, value]) => {
        localStorage.setItem(key, value);
        window.dispatchEvent(new StorageEvent('storage', {key}));
      }),
    Object.entries(settings).map(
      ([name, value]) => [STAND_IN_KEY_PREFIX + name, value] as const,
    ),
  );
}

export interface LaunchOptions {
  /** File names in dev/preview/scenarios, run in order. None gives a fresh install. */
  scenarios?: string[];
  standIns?: Partial<StandInSettings>;
}

export async function launchApp(
  page: Page,
  {scenarios = [], standIns = {}}: LaunchOptions = {},
): Promise<void> {
  // The printer stand-in opens its PDF in a tab, which headless Chromium would download instead.
  await page.addInitScript(
    'window.open = url => { (window.printedPdfUrls ??= []).push(url); };',
  );
  await page.route('**/blank', route =>
    route.fulfill({contentType: 'text/html', body: ''}),
  );
  await page.goto('/blank');
  await setStandIns(page, standIns);
  await page.goto(`/app.html?scenario=${scenarios.join(',')}`);
  await page.getByRole('heading').first().waitFor({timeout: 90_000});
}

/** Waits for print job number `jobIndex` of this page and returns its PDF. */
export async function readPrintedPdf(
  page: Page,
  jobIndex = 0,
): Promise<Uint8Array> {
  const url = await (
    await page.waitForFunction<string>(`window.printedPdfUrls?.[${jobIndex}]`)
  ).jsonValue();
  return Uint8Array.from(
    await page.evaluate(
      async pdfUrl => [
        ...new Uint8Array(await (await fetch(pdfUrl)).arrayBuffer()),
      ],
      url,
    ),
  );
}

/** A string must equal the whole accessible name. */
export async function clickButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await page.getByRole('button', {name, exact: true}).last().click();
}

export async function openTab(
  page: Page,
  name: 'Accounts' | 'Print' | 'Reports' | 'Settings',
): Promise<void> {
  await page.getByRole('tab', {name}).click();
}

/** Opens the register of the account whose name starts with `name`. */
export async function openAccount(page: Page, name: string): Promise<void> {
  await page
    .getByRole('button', {name: new RegExp(`^${name}`)})
    .first()
    .click();
}

export async function fillFields(
  page: Page,
  textByLabel: Record<string, string>,
): Promise<void> {
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', {name, exact: true}).fill(text);
  }
}

// Chromium itself logs this for any WebGL canvas on a machine with no GPU.
const SOFTWARE_RENDERER_NOTICE = /GL Driver Message/;

/** Playwright's `test`, which also fails on any console error or warning. */
export const test = baseTest.extend<{consoleGuard: void}>({
  consoleGuard: [
    async ({context}, use) => {
      const messages: string[] = [];
      context.on(
        'console',
        message =>
          ['error', 'warning'].includes(message.type()) &&
          !SOFTWARE_RENDERER_NOTICE.test(message.text()) &&
          messages.push(message.text()),
      );
      context.on('weberror', error => messages.push(String(error.error())));
      await use();
      baseTest.expect(messages).toEqual([]);
    },
    {auto: true},
  ],
});
