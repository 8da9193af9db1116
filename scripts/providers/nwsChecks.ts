import { encodePayload } from '@domain/conditions/payloadCodec';
import { DAY_MS } from '@domain/durations';
import type { Position } from '@domain/geo';
import { findZones } from '@domain/zones/findZones';
import type { ZoneCellKey } from '@domain/zones/zoneCells';
import type { HttpClient } from '@functions/providers/httpClient';
import { memoizeLoader } from '@functions/providers/memoizeLoader';
import { createNwsProviders } from '@functions/providers/nws/createNwsProviders';
import { fetchZoneOutlines } from '@functions/providers/nws/zoneFiles';
import { buildZoneCells } from '@functions/zones/buildZoneCells';
import { checkAge, checkRange, type ProviderCheck } from './providerCheck';

// Off the Tampa Bay entrance, and in the central Gulf.
const COASTAL_POSITION = { lat: 27.6, lon: -82.9 };
const OFFSHORE_POSITION = { lat: 27, lon: -90 };

export function listNwsChecks(httpClient: HttpClient, nowMs: number): ProviderCheck[] {
  const getTimeMs = () => nowMs;
  const providers = createNwsProviders(httpClient, getTimeMs);
  const fetchCells = async () =>
    buildZoneCells((await fetchZoneOutlines(httpClient, nowMs)).outlines);
  const loadCells = memoizeLoader(fetchCells, Infinity, getTimeMs);

  async function fetchZoneId(position: Position) {
    const cells = await loadCells();
    const getCell = ({ south, west }: ZoneCellKey) =>
      cells.find(({ key }) => key.south === south && key.west === west)?.payload;
    const zone = findZones(position, getCell)?.zone;
    if (!zone) throw new Error(`No marine zone contains ${position.lat}, ${position.lon}`);
    return zone.zoneId;
  }

  async function checkPolygons() {
    const cells = await loadCells();
    const names = new Set(cells.flatMap(({ payload }) => payload.map(({ name }) => name)));
    const sizesKb = cells.map(({ key, payload }) => encodePayload(key, payload).length / 1000);
    return [
      checkRange('zoneNameCount', names.size, [300, 2000]),
      checkRange('maxCellSizeKb', Math.max(...sizesKb), [0, 900]),
    ].join(', ');
  }

  async function checkForecast(position: Position) {
    const zoneId = await fetchZoneId(position);
    const { payload, issuedAt } = await providers.marineForecast({
      type: 'marineForecast',
      zoneId,
    });
    const periodText = checkRange('periodCount', payload.periods.length, [2, 20]);
    return [zoneId, periodText, checkAge(nowMs - issuedAt, DAY_MS)].join(', ');
  }

  async function checkAdvisories() {
    const zoneId = await fetchZoneId(COASTAL_POSITION);
    const { payload } = await providers.advisories({ type: 'advisories', zoneId });
    return `${zoneId}, ${checkRange('advisoryCount', payload.length, [0, 20])}`;
  }

  return [
    { name: 'NWS zone polygons', fetchSummary: checkPolygons },
    { name: 'NWS coastal forecast', fetchSummary: () => checkForecast(COASTAL_POSITION) },
    { name: 'NWS offshore forecast', fetchSummary: () => checkForecast(OFFSHORE_POSITION) },
    { name: 'NWS advisories', fetchSummary: checkAdvisories },
  ];
}
