import { execFileSync } from 'node:child_process';

/**
 * Returns `{ title, viewerPreferences, pages }` for each byte array in `pdfs`, as pdf.js reads it.
 * pdf.js is an ES module that Jest cannot load, so it runs in a child process.
 */
export function readPdfs(pdfs) {
  const input = JSON.stringify(pdfs.map((bytes) => Buffer.from(bytes).toString('base64')));
  const scriptPath = require.resolve('./readPdfsProcess.mjs');
  return JSON.parse(execFileSync(process.execPath, [scriptPath], { input, encoding: 'utf8', maxBuffer: Infinity }));
}

export function getPageText(page) {
  return page.texts.map(({ text }) => text).join('\n');
}
