// Renders each SVG in assets/brand/ to a PNG of the same name and size.
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { launchChromium } from '@dev/launcher/chromium';

const BRAND_DIRECTORY = path.resolve(__dirname, '../../assets/brand');

async function generateIcons() {
  const svgNames = (await readdir(BRAND_DIRECTORY)).filter((name) => name.endsWith('.svg'));
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const svgName of svgNames) {
      const svgPath = path.join(BRAND_DIRECTORY, svgName);
      const pngPath = svgPath.replace(/\.svg$/, '.png');
      await page.setContent(await readFile(svgPath, 'utf8'));
      await page.locator('svg').screenshot({ path: pngPath, omitBackground: true });
      console.log(`Wrote ${path.relative(process.cwd(), pngPath)}`);
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
