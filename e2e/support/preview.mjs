import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import { chromium } from 'playwright-core';
import sirv from 'sirv';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser'];
export const PREVIEW_DIRECTORY = process.env.PREVIEW_DIRECTORY ?? 'dev/dist';
const ACTION_TIMEOUT_MS = 60000;

export const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 }, fontScale: 1 },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 }, fontScale: 1 },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 }, fontScale: 1 },
  largeText: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 }, fontScale: 2 },
};

function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const candidates = directories.flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error(`None of ${CHROMIUM_NAMES.join(', ')} is on PATH; install one or set CHROMIUM_PATH`);
  return executablePath;
}

/** Runs in the page before the app starts. The seed is written once, so that a reload finds what the app stored. */
function installServiceHook({ seed, prepareSource }) {
  globalThis.prepareServices = async (services) => {
    if (seed && !sessionStorage.isSeeded) {
      sessionStorage.isSeeded = 'true';
      for (const [key, value] of seed.records) await services.keyValueStore.setItem(key, value);
      for (const [filePath, base64] of seed.files) {
        const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
        await services.files.writeFile(filePath, bytes);
      }
    }
    if (prepareSource) await new Function(`return ${prepareSource}`)()(services);
  };
}

/** Serves the built browser preview on localhost and starts Chromium. */
export async function startPreview({ browserArguments = [] } = {}) {
  const server = createServer(sirv(PREVIEW_DIRECTORY, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}/`;
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', ...browserArguments],
  });

  return {
    url,

    /**
     * Opens the app as a fresh install and resolves to the page. `seed` comes from createSeed.
     * `prepare(services)` runs in the page before each start, and can replace any service method.
     */
    async openApp({ device = DEVICES.phone, deviceScaleFactor = 2, seed, prepare } = {}) {
      const context = await browser.newContext({ viewport: device.viewport, deviceScaleFactor, hasTouch: true });
      context.setDefaultTimeout(ACTION_TIMEOUT_MS);
      // tsx wraps named functions in this helper, also in the functions that are sent to the page.
      await context.addInitScript('globalThis.__name = (target) => target;');
      await context.addInitScript(installServiceHook, { seed, prepareSource: prepare?.toString() });
      const page = await context.newPage();
      const session = await context.newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
      await page.goto(url);
      return page;
    },

    async stop() {
      await browser.close();
      server.close();
    },
  };
}
