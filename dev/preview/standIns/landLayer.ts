import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import * as Leaflet from 'leaflet';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

// Required instead of imported, so that the type checker does not parse 3 MB of JSON.
const landTopology: Topology<{ land: GeometryCollection }> = require('world-atlas/land-10m.json');

/** Makes longitudes continuous, or a ring that crosses the antimeridian would span the map. */
function unwrapRing(ring: number[][]): Leaflet.LatLngTuple[] {
  let previousLon = ring[0]?.[0] ?? 0;
  return ring.map(([lon = 0, lat = 0]) => {
    previousLon = lon + 360 * Math.round((previousLon - lon) / 360);
    return [lat, previousLon];
  });
}

/** Natural Earth's 1:10 million coastline. */
export function createLandLayer(options: Leaflet.PolylineOptions): Leaflet.Polygon {
  const land = feature(landTopology, landTopology.objects.land) as FeatureCollection<
    Polygon | MultiPolygon
  >;
  const rings = land.features.flatMap(({ geometry }) =>
    geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat(),
  );
  return Leaflet.polygon(rings.map(unwrapRing), options);
}
