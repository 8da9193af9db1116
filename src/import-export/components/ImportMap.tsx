import { formatCount } from '@domain/text/numberText';
import { ClusteredMarkers } from '@/map/components/ClusteredMarkers';
import { MapPreview } from '@/map/components/MapPreview';
import type { ImportedSpot } from '../importing/importedSpots';

const MAX_MARKER_COUNT = 20;

export function ImportMap({ spots }: { spots: ImportedSpot[] }) {
  return (
    <MapPreview
      accessibilityLabel={`Map of ${formatCount(spots.length, 'new spot')}`}
      positions={spots}
    >
      <ClusteredMarkers
        items={spots}
        icon="map-marker"
        color="spots"
        pluralName="spots"
        maxMarkerCount={MAX_MARKER_COUNT}
        describeItem={(spot) => ({ label: spot.name })}
        // The preview receives no touches.
        onPressItem={() => {}}
      />
    </MapPreview>
  );
}
