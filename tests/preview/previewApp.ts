import path from 'node:path';
import { signUpOnEmulator } from '@dev/devices/emulatorDevice';
import { getPreviewUrl } from '@dev/launcher/metro';
import { seedAccount } from '@dev/launcher/seedAccount';
import { updateProfile } from '@/store/profile';
import { DEVICE_STATE_PREFIX } from '@/store/storageValues';
import { syncNow } from '@/store/sync/syncNow';
import { waitUntil } from '../support/waitUntil';

const BUNDLE_TIMEOUT_MS = 300_000;
const ACTION_TIMEOUT_MS = 20_000;
const IDLE_DURATION_MS = 400;
// The app takes a quicker second press at one position for a double tap.
const PRESS_INTERVAL_MS = 400;

async function createAccount({ isSeeded, units }) {
  const device = await signUpOnEmulator();
  await updateProfile(device.store, { units });
  if (isSeeded) await seedAccount(device.store);
  await syncNow(device.store);
  return device;
}

/** Returns a function that resolves once `page` has had no request for `IDLE_DURATION_MS`. */
function trackRequests(page) {
  const pendingRequests = new Set();
  let lastActivityMs = 0;
  function finishRequest(request) {
    pendingRequests.delete(request);
    lastActivityMs = Date.now();
  }
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', finishRequest);
  page.on('requestfailed', finishRequest);
  page.on('load', () => pendingRequests.clear());
  return function waitForIdle() {
    lastActivityMs = Date.now();
    return waitUntil(
      () => pendingRequests.size === 0 && Date.now() - lastActivityMs > IDLE_DURATION_MS,
    );
  };
}

/** Parses text such as "360x640,430x932". */
function parseViewports(sizeText) {
  return sizeText.split(',').map((size) => {
    const [width, height] = size.split('x').map(Number);
    return { width, height };
  });
}

async function createPhonePage(browser, { size, theme }) {
  const page = await browser.newPage({
    viewport: parseViewports(size)[0],
    deviceScaleFactor: 1.5,
    timezoneId: 'America/New_York',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // Disconnects Fast Refresh, so that an edit does not reload the page during a scenario.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 24, bottom: 20 } });
  await page.addInitScript(
    ([key, value]) => localStorage.setItem(key, value),
    [`${DEVICE_STATE_PREFIX}themePreference`, JSON.stringify({ value: theme })],
  );
  return page;
}

/** Opens the preview at its first screen and creates an account for `signIn`. */
export async function openPreview(browser, options) {
  const page = await createPhonePage(browser, options);
  const otherViewports = parseViewports(options.size).slice(1);
  const waitForIdle = trackRequests(page);
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => {
    const isRequestFailure = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isRequestFailure) errors.push(message.text());
  });
  const [device] = await Promise.all([
    createAccount(options),
    page.goto(getPreviewUrl(), { timeout: BUNDLE_TIMEOUT_MS }),
  ]);

  async function pressButton(name) {
    await page.waitForTimeout(PRESS_INTERVAL_MS);
    await page.getByRole('button', { name, exact: true }).last().click();
  }

  const fillField = (label, text) => page.getByLabel(label, { exact: true }).last().fill(text);

  return {
    page,
    errors,
    /** A second phone on the same account. */
    device,
    pressButton,
    fillField,
    /** Drops the logged errors that contain `text`, after a failure that the scenario caused. */
    ignoreErrors(text) {
      errors.splice(0, Infinity, ...errors.filter((message) => !message.includes(text)));
    },
    async signIn() {
      await pressButton(/^I understand/i);
      await fillField('Email', device.login.email);
      await fillField('Password', device.login.password);
      await pressButton(/^Sign in$/i);
      await page.getByRole('button', { name: 'Menu' }).waitFor();
      await waitForIdle();
    },
    async openRoute(href) {
      await page.evaluate((href) => window.preview.router.push(href), href);
      await waitForIdle();
    },
    /** `height` enlarges the window, to show the whole of a scrolling screen. */
    async captureScreen(name, { height } = {}) {
      const viewport = page.viewportSize();
      for (const [index, size] of [viewport, ...otherViewports].entries()) {
        await page.setViewportSize({ ...size, height: height ?? size.height });
        await waitForIdle();
        const suffix = index === 0 ? '' : `-${size.width}x${size.height}`;
        const filePath = path.join(options.output, `${name}${suffix}.png`);
        await page.screenshot({ path: filePath });
        console.log(filePath);
      }
      await page.setViewportSize(viewport);
    },
  };
}
