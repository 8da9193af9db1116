import { useState } from 'react';
import type { Position } from '@domain/geo';
import { formatCoordinates } from '@domain/text/coordinateText';
import { LocationPicker } from '@/map/components/LocationPicker';
import { FieldFrame } from '@/ui/forms/FieldFrame';
import { useFieldValue, type EditorState } from '@/ui/forms/useEditor';
import { Row } from '@/ui/Row';
import type { SpotValues } from '../spotActions';

export function SpotPositionField({ editor }: { editor: EditorState<SpotValues> }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const lat = useFieldValue(editor, 'lat');
  const lon = useFieldValue(editor, 'lon');
  const position = lat === undefined || lon === undefined ? undefined : { lat, lon };

  function setPosition(pickedPosition: Position) {
    editor.setValue('lat', pickedPosition.lat);
    editor.setValue('lon', pickedPosition.lon);
  }

  return (
    <FieldFrame editor={editor} name="lat" invalidMessage="Choose a position">
      <Row
        icon="map-marker"
        iconColor="spots"
        title="Position"
        subtitle={position ? formatCoordinates(position) : 'Pick on the map or type coordinates'}
        hasChevron
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <LocationPicker
          title="Spot Position"
          initialPosition={position}
          onPick={setPosition}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
