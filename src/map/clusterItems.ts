import Supercluster, { type PointFeature } from 'supercluster';
import { groupItems } from '@domain/arrays';
import { isInBounds, type Position } from '@domain/geo';
import type { MapRegion } from '@/services/mapView';
import { getRegionBounds, getRegionZoom, TILE_SIZE } from './regions';

// A map stays smooth with about 150 markers, shared by three layers and the current stations.
export const DEFAULT_MAX_MARKER_COUNT = 45;

export type MapItem = Position & { id: string };

/** One marker: a single item, or several near `position`. */
type Cluster<Item> = { position: Position; items: [Item, ...Item[]] };

const CLUSTER_RADIUS = 32;
const RADIUS_GROWTH_FACTOR = 1.4;
const CELL_SIZE = 16;
// More clusters than this would hide the water and say nothing more about it.
const MAX_CLUSTER_COUNT = 20;
// Markers just outside the view are included, so that a short pan reveals no gap.
const VIEW_MARGIN_FACTOR = 1.2;

/**
 * Groups the items in `region` into at most `maxCount` markers. The item `selectedId` is never
 * grouped, and has one further marker.
 */
export function clusterItems<Item extends MapItem>(
  items: readonly Item[],
  region: MapRegion,
  maxCount: number,
  selectedId?: string,
): Cluster<Item>[] {
  const zoom = Math.max(0, Math.floor(getRegionZoom(region)));
  const selectedItem = selectedId ? items.find(({ id }) => id === selectedId) : undefined;
  const otherItems = selectedItem ? items.filter((item) => item !== selectedItem) : items;

  let clusters = groupVisibleItems(otherItems, region, zoom);
  let radius = CLUSTER_RADIUS;
  do {
    clusters = mergeClusters(clusters, zoom, radius);
    radius *= RADIUS_GROWTH_FACTOR;
  } while (
    clusters.length > Math.max(1, maxCount) ||
    clusters.filter((cluster) => cluster.items.length > 1).length > MAX_CLUSTER_COUNT
  );
  return selectedItem ? [{ position: selectedItem, items: [selectedItem] }, ...clusters] : clusters;
}

/**
 * Groups by a grid finer than a marker, so supercluster receives about 2,000 points at most. The
 * grid is fixed to the globe, which keeps the groups stable during a pan.
 */
function groupVisibleItems<Item extends Position>(
  items: readonly Item[],
  region: MapRegion,
  zoom: number,
): Cluster<Item>[] {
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
  return [...cellsByIndex.values()].map((cell) => ({ position: cell[0], items: cell }));
}

function mergeClusters<Item>(
  clusters: Cluster<Item>[],
  zoom: number,
  radius: number,
): Cluster<Item>[] {
  const points = clusters.map((member): PointFeature<{ member: Cluster<Item> }> => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [member.position.lon, member.position.lat] },
    properties: { member },
  }));
  const options = { minZoom: zoom, maxZoom: zoom, radius, extent: TILE_SIZE };
  const index = new Supercluster<{ member: Cluster<Item> }, object>(options).load(points);

  return index.getClusters([-180, -90, 180, 90], zoom).map(({ geometry, properties }) => {
    if ('member' in properties) return properties.member;

    const [lon, lat] = geometry.coordinates as [number, number];
    const itemLists = index
      .getLeaves(properties.cluster_id, Infinity)
      .map((leaf) => leaf.properties.member.items);
    const items = ([] as Item[]).concat(...itemLists) as Cluster<Item>['items'];
    return { position: { lat, lon }, items };
  });
}
