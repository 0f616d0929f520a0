import { chromium, type Browser, type Page } from 'playwright-core';

import { APP_URL } from '../../local-stack';
import { CommandError } from '../stack/command-error';
import { findChromium } from '../stack/prerequisites';

const ACTION_TIMEOUT_MS = 30_000;
const SMALL_PHONE_MAX_HEIGHT = 700;

const CHROMIUM_ARGUMENTS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--font-render-hinting=none',
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
];

const EXPECTED_CONSOLE_ERRORS = [
  // A failed request is how a scene reaches an offline or error state.
  /Failed to load resource|@firebase\/firestore/,
  // react-native-svg's web build passes this attribute for every rotated group.
  /Invalid DOM property.*transform-origin/,
];

/** Inter, where installed, stands in for the phones' system fonts under the names that ask for one. */
const PHONE_STYLE = `
  @font-face { font-family: 'Segoe UI'; font-weight: 400; src: local('Inter Regular'), local('Inter') }
  @font-face { font-family: 'Segoe UI'; font-weight: 500; src: local('Inter Medium') }
  @font-face { font-family: 'Segoe UI'; font-weight: 600; src: local('Inter SemiBold') }
  @font-face { font-family: 'Segoe UI'; font-weight: 700 900; src: local('Inter Bold') }
  [style*='system-ui'] { font-family: 'Segoe UI', system-ui !important; overflow: visible }
  * { outline: none !important }`;

export interface Viewport {
  width: number;
  height: number;
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium(), args: CHROMIUM_ARGUMENTS });
}

/** Returns the preview's script. A run fetches it once, so that all its pages show the same code. */
export async function fetchPreviewBundle(): Promise<string> {
  const html = await (await fetch(APP_URL)).text();
  const scriptPath = html.match(/src="([^"]+\.bundle[^"]*)"/)?.[1] ?? '';
  const response = await fetch(new URL(scriptPath.replaceAll('&amp;', '&'), APP_URL));
  const script = await response.text();
  if (!response.ok)
    throw new CommandError(`Metro could not build the app: ${script.slice(0, 900)}`);
  return script;
}

/** Opens the preview with empty storage, a phone's safe-area insets and no hot reload. */
export async function openPhonePage(
  browser: Browser,
  bundle: string,
  viewport: Viewport,
  onError: (message: string) => void,
): Promise<Page> {
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 2,
    locale: 'en-US',
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => onError(error.stack ?? error.message));
  page.on('console', (message) => {
    const text = message.text();
    const isExpected = EXPECTED_CONSOLE_ERRORS.some((pattern) => pattern.test(text));
    if (message.type() === 'error' && !isExpected) onError(text);
  });

  const isSmallPhone = viewport.height <= SMALL_PHONE_MAX_HEIGHT;
  const insets = isSmallPhone ? { top: 24, bottom: 0 } : { top: 47, bottom: 34 };
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

  await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);
  await page.route(/\.bundle\?/, (route) =>
    route.fulfill({ contentType: 'text/javascript; charset=utf-8', body: bundle }),
  );
  // tsx wraps named functions in a `__name` helper, also those that `page.evaluate` sends here.
  await page.addInitScript('globalThis.__name = (target) => target');
  await page.goto(APP_URL, { timeout: 3 * ACTION_TIMEOUT_MS });
  await page.addStyleTag({ content: PHONE_STYLE });
  return page;
}
