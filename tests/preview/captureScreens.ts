import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { launchChromium } from '@dev/launcher/chromium';
import { openPreview } from './previewApp';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    size: { type: 'string', default: '390x844' },
    theme: { type: 'string', default: 'day' },
    units: { type: 'string', default: 'imperial' },
    output: { type: 'string', default: 'screenshots' },
    attach: { type: 'boolean' },
  },
});

/** Returns the errors that the scenario threw or that the page logged. */
async function runScenario(browser, name, scenario, isSeeded) {
  const app = await openPreview(browser, { ...options, isSeeded });
  try {
    await scenario(app);
  } catch (error) {
    app.errors.push(error.message);
    await app.captureScreen(`failed-${name}`);
  }
  await app.page.context().close();
  return app.errors.map((message) => `${name}: ${message}`);
}

async function captureScreens() {
  const names = readdirSync(SCENARIO_DIRECTORY)
    .map((fileName) => path.parse(fileName).name)
    .filter((name) => positionals.length === 0 || positionals.includes(name));
  const browser = await launchChromium();
  const errors = [];
  for (const name of names) {
    const { captureSeeded, captureEmpty } = await import(
      path.join(SCENARIO_DIRECTORY, `${name}.ts`)
    );
    if (captureSeeded) errors.push(...(await runScenario(browser, name, captureSeeded, true)));
    if (captureEmpty) errors.push(...(await runScenario(browser, name, captureEmpty, false)));
  }
  await browser.close();
  new Set(errors).forEach((message) => console.error(message));
  process.exit(errors.length === 0 ? 0 : 1);
}

void captureScreens();
