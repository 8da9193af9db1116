import { buildWreck } from '@tests/support/wrecks';
import { buildCatalog } from '../../../scripts/wrecks/buildCatalog';

const METERS_PER_DEGREE_LAT = 111_200;

function buildRecord(id, northOffsetM, fields = {}) {
  return buildWreck({ id, lat: 27.5 + northOffsetM / METERS_PER_DEGREE_LAT, ...fields });
}

function listCatalogIds({ awois = [], enc = [], fwc = [], notable = [] }) {
  return buildCatalog({ awois, enc, fwc }, notable)
    .map((wreck) => wreck.id)
    .sort();
}

test('a merged wreck has the name and year of AWOIS and the position and depth of ENC', () => {
  const history = { name: 'Gray Tern', yearSunk: 1942, leastDepthFt: 50, source: 'AWOIS' };
  const charted = buildRecord('enc-1', 60, { leastDepthFt: 55, source: 'ENC' });
  const sources = { awois: [buildRecord('awois-1', 0, history)], enc: [charted], fwc: [] };

  expect(buildCatalog(sources, [])).toEqual([
    { ...charted, id: 'awois-1', name: 'Gray Tern', yearSunk: 1942, source: 'AWOIS; ENC' },
  ]);
});

test('a charted reef vessel has both kinds of depth', () => {
  const enc = [buildRecord('enc-1', 0, { leastDepthFt: 55 })];
  const fwc = [buildRecord('fwc-1', 20, { seabedDepthFt: 80 })];

  expect(buildCatalog({ awois: [], enc, fwc }, [])).toMatchObject([
    { leastDepthFt: 55, seabedDepthFt: 80 },
  ]);
});

test('records more than 100 m apart stay separate', () => {
  const sources = { awois: [buildRecord('awois-1', 0)], enc: [buildRecord('enc-1', 110)] };
  expect(listCatalogIds(sources)).toEqual(['awois-1', 'enc-1']);
});

test('neighbors with different names stay separate', () => {
  const awois = [buildRecord('awois-1', 0, { name: 'Gray Tern' })];
  const fwc = [buildRecord('fwc-1', 30, { name: 'Petrel' })];
  expect(listCatalogIds({ awois, fwc })).toEqual(['awois-1', 'fwc-1']);
});

test('a record merges only with its nearest neighbor', () => {
  const enc = [buildRecord('enc-far', 80), buildRecord('enc-near', 10)];
  expect(listCatalogIds({ awois: [buildRecord('awois-1', 0)], enc })).toEqual([
    'awois-1',
    'enc-far',
  ]);
});

test('a repeated id appears once', () => {
  const enc = [buildRecord('enc-1', 0), buildRecord('enc-1', 0)];
  expect(listCatalogIds({ enc })).toEqual(['enc-1']);
});

test('a record with no position is omitted', () => {
  expect(listCatalogIds({ awois: [buildWreck({ lat: 0, lon: 0 })] })).toEqual([]);
});

describe('a notable wreck', () => {
  const notable = [buildRecord('notable-1', 0, { name: 'USS Gray Tern' })];

  test('replaces records of its name within 5 nm', () => {
    const awois = [
      buildRecord('awois-superseded', 3000, { name: 'Gray Tern' }),
      buildRecord('awois-namesake', 50_000, { name: 'Gray Tern' }),
    ];
    expect(listCatalogIds({ awois, notable })).toEqual(['awois-namesake']);
  });

  test('replaces a record at its position that has the name of the reef site', () => {
    const fwc = [buildRecord('fwc-1', 25, { name: 'County Site 4' })];
    expect(listCatalogIds({ fwc, notable })).toEqual([]);
  });

  test('does not replace another vessel that lies beside it', () => {
    const fwc = [
      buildRecord('fwc-same', 50, { name: 'Gray Tern Memorial Reef' }),
      buildRecord('fwc-other', 20, { name: 'Petrel' }),
    ];
    expect(listCatalogIds({ fwc, notable })).toEqual(['fwc-other']);
  });
});
