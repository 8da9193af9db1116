import Supercluster, { type PointFeature } from 'supercluster';
import { groupItems } from '@domain/arrays';
import { isInBounds, type Position } from '@domain/geo';
import type { MapRegion } from '@/services/mapView';
import { getRegionBounds, getRegionZoom } from './regions';

// A map stays smooth with about 150 markers, shared by three layers and the current stations.
export const DEFAULT_MAX_MARKER_COUNT = 45;

export type MapItem = Position & { id: string };

/** One marker: a single item, or several near `position`. */
type Cluster<Item> = { position: Position; items: [Item, ...Item[]] };

type Cell<Item> = Cluster<Item>['items'];

const TILE_SIZE = 256;
const CLUSTER_RADIUS = 40;
const CELL_SIZE = 16;
// Markers just outside the view are included, so that a short pan reveals no gap.
const VIEW_MARGIN_FACTOR = 1.2;

/** Groups the items in `region` into at most `maxCount` markers. */
export function clusterItems<Item extends Position>(
  items: readonly Item[],
  region: MapRegion,
  maxCount: number,
): Cluster<Item>[] {
  const zoom = Math.max(0, Math.floor(getRegionZoom(region)));
  const cells = groupVisibleItems(items, region, zoom);

  for (let radius = CLUSTER_RADIUS; ; radius *= 1.4) {
    const clusters = clusterCells(cells, zoom, radius);
    if (clusters.length <= Math.max(1, maxCount)) return clusters;
  }
}

/**
 * Groups by a grid finer than a marker, so supercluster receives about 2,000 points at most. The
 * grid is fixed to the globe, which keeps the groups stable during a pan.
 */
function groupVisibleItems<Item extends Position>(
  items: readonly Item[],
  region: MapRegion,
  zoom: number,
): Cell<Item>[] {
  const bounds = getRegionBounds({
    ...region,
    latSpan: region.latSpan * VIEW_MARGIN_FACTOR,
    lonSpan: region.lonSpan * VIEW_MARGIN_FACTOR,
  });
  const columnCount = (TILE_SIZE / CELL_SIZE) * 2 ** zoom;
  const cellsPerDegree = columnCount / 360;
  const cellsByIndex = groupItems(
    items.filter((item) => isInBounds(item, bounds)),
    ({ lat, lon }) =>
      Math.floor(lat * cellsPerDegree) * columnCount + Math.floor(lon * cellsPerDegree),
  );
  return [...cellsByIndex.values()];
}

function clusterCells<Item extends Position>(
  cells: Cell<Item>[],
  zoom: number,
  radius: number,
): Cluster<Item>[] {
  const points = cells.map((cell): PointFeature<{ cell: Cell<Item> }> => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [cell[0].lon, cell[0].lat] },
    properties: { cell },
  }));
  const options = { minZoom: zoom, maxZoom: zoom, radius, extent: TILE_SIZE };
  const index = new Supercluster<{ cell: Cell<Item> }, object>(options).load(points);

  return index.getClusters([-180, -90, 180, 90], zoom).map(({ geometry, properties }) => {
    if ('cell' in properties) return { position: properties.cell[0], items: properties.cell };

    const [lon, lat] = geometry.coordinates as [number, number];
    const leafCells = index
      .getLeaves(properties.cluster_id, Infinity)
      .map((leaf) => leaf.properties.cell);
    return { position: { lat, lon }, items: ([] as Item[]).concat(...leafCells) as Cell<Item> };
  });
}
