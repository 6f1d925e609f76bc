// Usage: run.mjs [scenario name prefix] [device name]. Every other file in this directory exports SCENARIOS.

import { readdirSync } from 'node:fs';

import { scaleText } from '../support/largeText.mjs';
import { DEVICES, startPreview } from '../support/preview.mjs';
import { createSeed } from '../support/seed.mjs';

const OUTPUT_DIRECTORY = 'screenshots';
const TRANSITION_MS = 450;
const [namePrefix = '', deviceFilter] = process.argv.slice(2);

async function loadScenarios() {
  const fileNames = readdirSync(import.meta.dirname).filter((fileName) => fileName !== 'run.mjs');
  const modules = await Promise.all(fileNames.map((fileName) => import(`./${fileName}`)));
  return modules.flatMap((module) => module.SCENARIOS);
}

async function runScenario(preview, { name, designs, settings, prepare, run }, deviceName) {
  const device = DEVICES[deviceName];
  const page = await preview.openApp({ device, prepare, seed: await createSeed({ designs, settings }) });
  page.on('pageerror', (error) => console.error(`${name} on ${deviceName}: ${error.message}`));

  async function capture(stateName) {
    await page.waitForTimeout(TRANSITION_MS);
    if (device.fontScale !== 1) {
      await page.evaluate(scaleText, device.fontScale);
      await page.waitForTimeout(TRANSITION_MS);
    }
    const path = `${OUTPUT_DIRECTORY}/${deviceName}/${name}-${stateName}.png`;
    await page.screenshot({ path });
    console.log(path);
  }

  await run(page, capture);
  await page.context().close();
}

const preview = await startPreview();
try {
  for (const scenario of (await loadScenarios()).filter(({ name }) => name.startsWith(namePrefix))) {
    const deviceNames = scenario.isOnAllDevices ? Object.keys(DEVICES) : ['phone'];
    for (const deviceName of deviceNames.filter((name) => !deviceFilter || name === deviceFilter)) {
      await runScenario(preview, scenario, deviceName);
    }
  }
} finally {
  await preview.stop();
}
