import type {
  ConditionsKeyOf,
  ConditionsType,
  OnDemandKey,
  ScheduledKey,
} from '@domain/conditions/keys';
import type { ConditionsPayloads } from '@domain/conditions/payloads';
import { calculateCurrentEvents } from '@domain/tides/currentEvents';
import { calculateTideExtremes } from '@domain/tides/tideExtremes';
import { getBuoyBounds, getKeyPeriod, type Provider } from '@functions/providers/provider';
import { getBuoyReportTimeMs, simulateBuoyReadings } from './fakeBuoys';
import { getIssueTimeMs, simulateAdvisories, simulateForecast } from './fakeMarineText';
import { createSampleNotices } from './fakeNotices';
import { predictTideCurve, simulateWaterLevel } from './fakeTides';
import { getSampleZoneCell } from './fakeZones';
import { createSampleDepthTile } from './grids/createSampleDepthTile';
import { createSyntheticTileProvider } from './grids/createSyntheticTileProvider';

export type ServedKey = OnDemandKey | ScheduledKey;

/** Includes the scheduled types, whose samples are computed on first use instead of in advance. */
export type FakeProviders = { [Type in ServedKey['type']]: Provider<Type> };

function createFakeProvider<Type extends ConditionsType>(
  getIssuedAt: () => number,
  createPayload: (key: ConditionsKeyOf<Type>, issuedAt: number) => ConditionsPayloads[Type],
): Provider<Type> {
  return async (key) => {
    const issuedAt = getIssuedAt();
    return { source: 'Sample data', issuedAt, payload: createPayload(key, issuedAt) };
  };
}

/** Creates providers that compute every payload locally. */
export function createFakeProviders(getTimeMs: () => number): FakeProviders {
  const getTextIssueTimeMs = () => getIssueTimeMs(getTimeMs());
  const getBuoyTimeMs = () => getBuoyReportTimeMs(getTimeMs());
  return {
    tideExtremes: createFakeProvider(getTimeMs, (key) =>
      calculateTideExtremes({ ...key, ...getKeyPeriod(key) }),
    ),
    tideCurve: createFakeProvider(getTimeMs, (key) =>
      predictTideCurve(key.stationId, getKeyPeriod(key)),
    ),
    currentEvents: createFakeProvider(getTimeMs, (key) =>
      calculateCurrentEvents({ ...key, ...getKeyPeriod(key) }),
    ),
    waterLevel: createFakeProvider(getTimeMs, (key, nowMs) =>
      simulateWaterLevel(key.stationId, nowMs),
    ),
    buoys: createFakeProvider(getBuoyTimeMs, (key, timeMs) =>
      simulateBuoyReadings(getBuoyBounds(key), timeMs),
    ),
    zonePolygons: createFakeProvider(() => 0, getSampleZoneCell),
    marineForecast: createFakeProvider(getTextIssueTimeMs, (key, issuedAt) =>
      simulateForecast(key.zoneId, issuedAt),
    ),
    advisories: createFakeProvider(getTextIssueTimeMs, (key, issuedAt) =>
      simulateAdvisories(key.zoneId, issuedAt),
    ),
    notices: async ({ districtId }) => ({
      source: 'Sample data',
      issuedAt: getTimeMs(),
      payload: await createSampleNotices(districtId, getTimeMs()),
    }),
    tile: createSyntheticTileProvider(getTimeMs),
    depth: createFakeProvider(() => 0, createSampleDepthTile),
  };
}
