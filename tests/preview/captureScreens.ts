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

/** Prints the errors that the scenario threw or that the page logged, and returns their count. */
async function runScenario(browser, name, scenario, isSeeded) {
  const app = await openPreview(browser, { ...options, isSeeded });
  try {
    await scenario(app);
  } catch (error) {
    app.errors.push(error.message);
    await app.captureScreen(`failed-${name}`);
  }
  await app.page.context().close();
  new Set(app.errors).forEach((message) => console.error(`${name}: ${message}`));
  return app.errors.length;
}

async function captureScreens() {
  const names = readdirSync(SCENARIO_DIRECTORY)
    .map((fileName) => path.parse(fileName).name)
    .filter((name) => positionals.length === 0 || positionals.includes(name));
  const browser = await launchChromium();
  let errorCount = 0;
  for (const name of names) {
    const { captureSeeded, captureEmpty } = await import(
      path.join(SCENARIO_DIRECTORY, `${name}.ts`)
    );
    if (captureSeeded) errorCount += await runScenario(browser, name, captureSeeded, true);
    if (captureEmpty) errorCount += await runScenario(browser, name, captureEmpty, false);
  }
  await browser.close();
  process.exit(errorCount === 0 ? 0 : 1);
}

void captureScreens();
