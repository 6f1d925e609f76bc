import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { it } from 'node:test';

import { pressControl, waitForText } from './support/actions.mjs';
import { pickFile } from './support/photos.mjs';
import { PREVIEW_DIRECTORY, startPreview } from './support/preview.mjs';

/**
 * Cuts the network and returns the list that collects every request. The files of the build, which a phone holds in
 * the app's package, are read from disk and do not count.
 */
async function disableNetwork(page, previewUrl) {
  const requestUrls = [];
  await page.context().setOffline(true);
  await page.context().route(/^https?:/, (route) => {
    const url = route.request().url();
    const filePath = path.join(PREVIEW_DIRECTORY, decodeURIComponent(url.slice(previewUrl.length)) || 'index.html');
    if (url.startsWith(previewUrl) && route.request().method() === 'GET' && existsSync(filePath))
      return route.fulfill({ path: filePath });
    requestUrls.push(url);
    return route.abort();
  });
  page.on('websocket', (socket) => requestUrls.push(socket.url()));
  return requestUrls;
}

it('creates, generates, prints and threads with the network cut, and makes no request', async (test) => {
  const preview = await startPreview();
  test.after(() => preview.stop());
  const page = await preview.openApp();
  const requestUrls = await disableNetwork(page, preview.url);
  await page.reload();

  await pickFile(page, await readFile('bench/photos/chelsea.png'), 'image/png');
  await pressControl(page, 'Next');
  await pressControl(page, 'Generate');
  await pressControl(page, 'Print template');
  const [download] = await Promise.all([page.waitForEvent('download'), pressControl(page, 'Share PDF')]);
  await pressControl(page, 'Go back');
  await pressControl(page, 'Start threading');
  await pressControl(page, 'Got it');
  await page.keyboard.press('ArrowUp');
  await waitForText(page, 'Line 1: nail 0');

  assert.match(await readFile(await download.path(), 'latin1'), /^%PDF-/);
  assert.deepEqual(requestUrls, []);
});
