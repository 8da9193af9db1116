import {
  calculateAverageEfficiency,
  calculateRangeNm,
  indexFuelByTrip,
} from '@domain/boats/fuelEfficiency';
import {
  calculateFuelChecksum,
  calculateFuelLog,
  countUnfueledTrips,
  createPurchaseEntry,
  findUnconfirmedFillUp,
  listEntriesSinceLastFill,
} from '@domain/boats/fuelLog';
import { HOUR_MS } from '@domain/durations';
import { buildBoatFields, buildRecord, buildTripFields } from '@tests/support/recordFields';

/** The trip at `index` runs from 100 × `index` for 50 ms. */
function buildLog(tripFields, purchases = []) {
  const trips = tripFields.map((fields, index) =>
    buildRecord(
      `trip-${index}`,
      buildTripFields({ startAt: 100 * index, endAt: 100 * index + 50, ...fields }),
    ),
  );
  const fuelPurchases = purchases.map((fields, index) =>
    buildRecord(`fuel-${index}`, { boatId: 'boat-1', ...fields }),
  );
  const records = { trips, fuelPurchases, tracks: [], meterReadings: [], lastTripDeletionMs: 0 };
  return calculateFuelLog(buildRecord('boat-1', buildBoatFields()), records);
}

const getFillUps = (...trips) => buildLog(trips).fillUps;
const getCosts = (...trips) =>
  [...indexFuelByTrip(getFillUps(...trips)).values()].map(({ cost }) => cost);
const COVERS_ALL = { fuelCoverage: 'sinceLastFill' };

test('40 nm and 4 h on 20 gal give 2.0 nm/gal and 5.0 gal/h', () => {
  expect(getFillUps({ distanceNm: 40, startHours: 100, endHours: 104, fuelGal: 20 })).toMatchObject(
    [{ nmPerGal: 2, galPerHour: 5 }],
  );
});

test.each([
  ['missing', { startHours: 100 }],
  ['zero', { distanceNm: 0, startHours: 100, endHours: 100 }],
])('%s distance and hours give no ratios', (_name, terms) => {
  expect(getFillUps({ ...terms, fuelGal: 20 })).toMatchObject([
    { nmPerGal: undefined, galPerHour: undefined },
  ]);
});

test('zero fuel is not a fill-up', () => {
  expect(getFillUps({ distanceNm: 40, fuelGal: 0 })).toEqual([]);
});

describe('coverage', () => {
  const trip = { distanceNm: 40, startHours: 0, endHours: 4 };
  const partialFill = { ...trip, fuelGal: 10, isPartialFill: true };

  test('three 40 nm trips and one 60 gal fill-up give 2.0 nm/gal', () => {
    expect(getFillUps(trip, trip, { ...trip, fuelGal: 60, ...COVERS_ALL })).toMatchObject([
      { nmPerGal: 2, galPerHour: 5 },
    ]);
  });

  test.each(['trip', undefined])('a coverage of %s excludes earlier trips', (fuelCoverage) => {
    expect(getFillUps(trip, { ...trip, fuelGal: 20, fuelCoverage })).toMatchObject([
      { distanceNm: 40 },
    ]);
  });

  test('a fill-up covers no trip before the previous fill-up', () => {
    const fillUps = getFillUps(trip, { ...trip, fuelGal: 20 }, trip, {
      ...trip,
      fuelGal: 40,
      ...COVERS_ALL,
    });
    expect(fillUps).toMatchObject([{ distanceNm: 40 }, { distanceNm: 80 }]);
  });

  test('one covered trip with no distance gives no economy', () => {
    const fillUps = getFillUps(
      { ...trip, distanceNm: undefined },
      { ...trip, fuelGal: 40, ...COVERS_ALL },
    );
    expect(fillUps).toMatchObject([{ nmPerGal: undefined, galPerHour: 5 }]);
  });

  test('40 nm with a partial 10 gal, then 80 nm with 50 gal, give 2.0 nm/gal', () => {
    expect(getFillUps(partialFill, { distanceNm: 80, fuelGal: 50 })).toMatchObject([
      { nmPerGal: 2 },
    ]);
  });

  test('a partial fill gives no efficiency until the next full one', () => {
    expect(getFillUps(partialFill)).toEqual([]);
  });

  test('a partial fill passes the trips that it covers to the next full one', () => {
    const fillUps = getFillUps(trip, { ...partialFill, ...COVERS_ALL }, { ...trip, fuelGal: 50 });
    expect(fillUps).toMatchObject([{ distanceNm: 120, fuelGal: 60 }]);
  });

  test('only the trips after the last fill count as unfueled', () => {
    expect(countUnfueledTrips(buildLog([trip, partialFill, trip, trip, partialFill]).entries)).toBe(
      2,
    );
  });
});

describe('cost', () => {
  const fill = { fuelGal: 20, fuelPrice: 5, ...COVERS_ALL };

  test('is split by distance', () => {
    expect(getCosts({ distanceNm: 10 }, { distanceNm: 30, ...fill })).toEqual([25, 75]);
  });

  test('of a single trip needs no distance', () => {
    expect(getCosts(fill)).toEqual([100]);
  });

  test('includes a partial fill at its own price', () => {
    const partialFill = { distanceNm: 30, fuelGal: 10, fuelPrice: 4, isPartialFill: true };
    expect(getCosts(partialFill, { distanceNm: 30, ...fill })).toEqual([70, 70]);
  });

  test.each([
    ['distance', {}],
    ['price', { distanceNm: 30, fuelGal: 10, isPartialFill: true }],
  ])('is unknown if a %s is missing', (_name, firstTrip) => {
    expect(getCosts(firstTrip, { distanceNm: 30, ...fill })).toEqual([undefined, undefined]);
  });
});

describe('range', () => {
  test('keeps one third of the tank in reserve', () => {
    expect(calculateRangeNm(90, 2)).toBeCloseTo(120);
  });

  test('is unknown without a fuel capacity', () => {
    expect(calculateRangeNm(undefined, 2)).toBeUndefined();
  });

  test('uses total distance over total fuel, not the mean of the ratios', () => {
    const fillUps = getFillUps({ distanceNm: 10, fuelGal: 1 }, { distanceNm: 90, fuelGal: 49 });
    expect(calculateAverageEfficiency(fillUps).nmPerGal).toBe(2);
  });

  test('ignores fuel that has no distance', () => {
    const fillUps = getFillUps({ distanceNm: 40, fuelGal: 20 }, { fuelGal: 50 });
    expect(calculateAverageEfficiency(fillUps).nmPerGal).toBe(2);
  });

  test('uses only the last 10 fill-ups', () => {
    const fillUps = getFillUps(
      { distanceNm: 500, fuelGal: 20 },
      ...Array(10).fill({ distanceNm: 40, fuelGal: 20 }),
    );
    expect(calculateAverageEfficiency(fillUps).nmPerGal).toBe(2);
  });
});

test('a fill with no coverage after a trip with no fuel is unconfirmed', () => {
  expect(findUnconfirmedFillUp(getFillUps({}, { fuelGal: 40 }, { fuelGal: 20 })).fill.id).toBe(
    'trip-1',
  );
});

test.each([
  ['on the first trip', [{ fuelGal: 20 }, {}]],
  ['after another fill', [{ fuelGal: 20 }, { fuelGal: 20 }]],
  ['with a coverage', [{}, { fuelGal: 20, fuelCoverage: 'trip' }]],
])('a fill %s is confirmed', (_name, trips) => {
  expect(findUnconfirmedFillUp(getFillUps(...trips))).toBeUndefined();
});

describe('fuel added apart from a trip', () => {
  const trip = { distanceNm: 40, startHours: 0, endHours: 4 };
  const calculateChecksumOf = (...ids) => calculateFuelChecksum(ids.map((id) => ({ id })));
  const getAverage = (trips, purchase) =>
    calculateAverageEfficiency(buildLog(trips, [purchase]).fillUps);
  const fill = {
    purchasedAt: 160,
    fuelGal: 40,
    fuelChecksum: calculateChecksumOf('trip-0', 'trip-1', 'fuel-0'),
  };

  test('gives the economy and burn of the trips before it', () => {
    expect(getAverage([trip, trip, trip], fill)).toMatchObject({ nmPerGal: 2, galPerHour: 5 });
  });

  test('can cover only the latest trips', () => {
    expect(getAverage([trip, trip], { ...fill, fuelTripCount: 1 }).nmPerGal).toBe(1);
  });

  test('can be left out', () => {
    expect(getAverage([trip, trip], { ...fill, fuelTripCount: 0 }).nmPerGal).toBeUndefined();
  });

  test('is left out once its trips have changed', () => {
    expect(
      getAverage([trip, trip, { ...trip, startAt: 10, endAt: 20 }], fill).nmPerGal,
    ).toBeUndefined();
  });

  test('does not cover the trip at whose start it was bought', () => {
    const fuelChecksum = calculateChecksumOf('trip-0', 'fuel-0');
    expect(getAverage([trip, trip], { purchasedAt: 105, fuelGal: 20, fuelChecksum }).nmPerGal).toBe(
      2,
    );
  });

  test('counts toward the next full fill if it is partial', () => {
    const partialFill = { purchasedAt: 60, fuelGal: 10, isPartialFill: true };
    const fuelChecksum = calculateChecksumOf('trip-0', 'fuel-0', 'trip-1');
    expect(
      getAverage([trip, { ...trip, fuelGal: 30, ...COVERS_ALL, fuelChecksum }], partialFill)
        .nmPerGal,
    ).toBe(2);
  });

  test('does not pass earlier trips to the next full fill unasked if it is partial', () => {
    const partialFill = { purchasedAt: 60, fuelGal: 10, isPartialFill: true };
    expect(getAverage([trip, { ...trip, fuelGal: 30 }], partialFill).nmPerGal).toBeUndefined();
  });

  test('tops off the previous fill-up if no trip came between them', () => {
    expect(getAverage([{ ...trip, fuelGal: 15 }], { purchasedAt: 60, fuelGal: 5 }).nmPerGal).toBe(
      2,
    );
  });

  test('counts every top-off, as when a pump stops at a card’s limit', () => {
    const topOffs = [
      { purchasedAt: 60, fuelGal: 5 },
      { purchasedAt: 61, fuelGal: 5 },
    ];
    const { fillUps } = buildLog([{ ...trip, fuelGal: 10 }], topOffs);
    expect(calculateAverageEfficiency(fillUps).nmPerGal).toBe(2);
  });
});

describe('a full fill during a trip, on a boat that makes 2.0 nm/gal', () => {
  const trip = { startAt: 10 * HOUR_MS, endAt: 20 * HOUR_MS, distanceNm: 100 };
  const midTripFill = { purchasedAt: 16 * HOUR_MS, fuelGal: 30 };

  /** Each purchase gets the checksum that the fuel editor would save with it. */
  function calculateEconomy(trips, purchases) {
    const savedPurchases = [];
    for (const [index, purchase] of purchases.entries()) {
      const draft = createPurchaseEntry({ id: `fuel-${index}`, ...purchase });
      const entries = listEntriesSinceLastFill(buildLog(trips, savedPurchases), draft);
      savedPurchases.push({ ...purchase, fuelChecksum: calculateFuelChecksum(entries) });
    }
    return calculateAverageEfficiency(buildLog(trips, savedPurchases).fillUps).nmPerGal;
  }

  test('gives no economy until the next full fill', () => {
    expect(calculateEconomy([trip], [midTripFill])).toBeUndefined();
  });

  test('counts toward the next full fill', () => {
    const nextFill = { purchasedAt: 21 * HOUR_MS, fuelGal: 30 };
    expect(calculateEconomy([trip], [{ purchasedAt: 14 * HOUR_MS, fuelGal: 20 }, nextFill])).toBe(
      2,
    );
  });

  test('counts toward a fill that covers only that trip', () => {
    const nextFill = { purchasedAt: 21 * HOUR_MS, fuelGal: 20, fuelTripCount: 1 };
    expect(calculateEconomy([{ distanceNm: 40 }, trip], [midTripFill, nextFill])).toBe(2);
  });

  test('does not top off the previous fill-up while that trip is being recorded', () => {
    const trips = [
      { distanceNm: 40, fuelGal: 20 },
      { ...trip, state: 'active', endAt: undefined },
    ];
    expect(calculateEconomy(trips, [midTripFill])).toBe(2);
  });

  test('covers the trip if it was bought in its last minutes', () => {
    expect(calculateEconomy([trip], [{ purchasedAt: 19.9 * HOUR_MS, fuelGal: 50 }])).toBe(2);
  });
});

test('a recording that was never ended does not affect the fill-up after a later trip', () => {
  const laterTrip = { startAt: 24 * HOUR_MS, endAt: 28 * HOUR_MS, distanceNm: 40 };
  const fuelChecksum = calculateFuelChecksum([{ id: 'trip-1' }, { id: 'fuel-0' }]);
  const { fillUps } = buildLog(
    [{ state: 'active', endAt: undefined }, laterTrip],
    [{ purchasedAt: 29 * HOUR_MS, fuelGal: 20, fuelChecksum }],
  );
  expect(fillUps).toMatchObject([{ nmPerGal: 2 }]);
});
