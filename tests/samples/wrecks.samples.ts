import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { wrecks as notableWrecks } from '@assets/wrecks/notable.json';
import { calculateDistanceNm } from '@domain/geo';
import { readSources } from '../../scripts/wrecks/buildCatalog';
import { findNearbyWrecks, hasSameName } from '../../scripts/wrecks/matchWrecks';
import { getSamplePath } from './readSample';

const INPUT_DIRECTORY = getSamplePath('wrecks');

function runGenerator() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'wrecks-'));
  const outputPath = path.join(outputDirectory, 'catalog.json');
  const options = ['--input', INPUT_DIRECTORY, '--output', outputPath];
  try {
    execFileSync('npm', ['run', 'generate:wrecks', '--', ...options]);
    return JSON.parse(readFileSync(outputPath, 'utf8')).wrecks;
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

describe('the generated catalog', () => {
  let catalog;

  beforeAll(() => {
    catalog = runGenerator();
  });

  test('has at least 12,000 wrecks', () => {
    expect(catalog.length).toBeGreaterThanOrEqual(12_000);
  });

  test('merges about 3,000 wrecks that two sources list', () => {
    expect(catalog.filter((wreck) => wreck.source.includes(';')).length).toBeGreaterThan(2900);
  });

  test('repeats no id', () => {
    expect(new Set(catalog.map((wreck) => wreck.id)).size).toBe(catalog.length);
  });

  test('has no depth of 0 or less', () => {
    const invalidWrecks = catalog.filter(
      (wreck) => wreck.leastDepthFt <= 0 || wreck.seabedDepthFt <= 0,
    );
    expect(invalidWrecks).toEqual([]);
  });

  test('has no placeholder names', () => {
    expect(catalog.filter((wreck) => /^(unk|wrecks?$)/i.test(wreck.name ?? ''))).toEqual([]);
  });

  test('has none of the telephone numbers in the survey notes', () => {
    expect(JSON.stringify(catalog)).not.toMatch(/\d{3}-\d{3}-\d{4}/);
  });

  test.each(['Oriskany', 'Blackthorn', 'Andrea Doria', 'Dixie Arrow'])(
    'leaves the %s to the notable wrecks',
    (name) => {
      expect(catalog.filter((wreck) => wreck.name?.includes(name))).toEqual([]);
    },
  );
});

test('each notable wreck lies within 0.25 nm of an accurate agency position of its name', () => {
  const { awois, fwc } = readSources(INPUT_DIRECTORY);
  const records = [...awois, ...fwc].filter((record) => record.positionQuality !== 'approximate');
  const comparisons = notableWrecks.flatMap((notable) => {
    const record = findNearbyWrecks(records, notable, 5).find((candidate) =>
      hasSameName(candidate, notable),
    );
    return record ? { name: notable.name, offsetNm: calculateDistanceNm(notable, record) } : [];
  });

  expect(comparisons.length).toBeGreaterThanOrEqual(25);
  expect(comparisons.filter(({ offsetNm }) => offsetNm > 0.25)).toEqual([]);
});
