import { useMemo } from 'react';
import { useSnapshot } from 'valtio';
import { getTileKey } from '@domain/conditions/tileGrid';
import type { Position } from '@domain/geo';
import { getLocalDate } from '@domain/time/localDates';
import { formatMonthDay } from '@domain/time/timeText';
import { formatCompassPoint } from '@domain/units';
import type { ConditionsEntry, ConditionsRequest } from '@/conditions/cache/conditionsState';
import { formatSource } from '@/conditions/calculations/conditionsText';
import { useDepth } from '@/conditions/hooks/useDepth';
import {
  formatBreak,
  measureBreak,
  type BreakMeasurement,
} from '@/conditions/layers/breaks/measureBreak';
import { useViewTiles } from '@/conditions/layers/hooks/useViewTiles';
import { getLayerState } from '@/conditions/layers/layerState';
import { selectTileLevel } from '@/conditions/layers/viewTiles';
import { CoordinatesRow } from '@/map/components/CoordinatesRow';
import { useMapRegion } from '@/map/hooks/useMapRegion';
import { useAppStore } from '@/store/StoreContext';
import { useCorrectedNow } from '@/ui/hooks/useNow';
import { useUnits } from '@/ui/hooks/useUnits';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { StatCell, StatGrid } from '@/ui/StatCell';
import { ErrorState, LoadingState } from '@/ui/States';
import { Text } from '@/ui/Text';
import { PositionActions } from '../components/PinScreen';

type ReportProps = { position: Position; measurement: BreakMeasurement; entry: ConditionsEntry };

function BreakReport({ position, measurement, entry }: ReportProps) {
  const { coolF, warmF, warmSideDeg } = measurement;
  const { units, formatQuantity, formatQuantityParts } = useUnits();
  const nowMs = useCorrectedNow();
  const change = formatBreak(measurement, units);
  const warmSide = formatCompassPoint(warmSideDeg);
  // A break moves from day to day, so the spot is named after the image's date on the slider.
  const name = `Break, ${formatMonthDay(getLocalDate(entry.issuedAt, 'UTC'))}`;
  const note = `${change}, warming to ${formatQuantity('temperature', warmF)} to the ${warmSide}.`;

  return (
    <>
      <Text variant="display" align="center">
        {change}
      </Text>
      <PositionActions
        position={position}
        destinationName="Temperature break"
        spotFields={{ name, note }}
      />
      <Section variant="plain" footer={formatSource(entry, 'imaged', nowMs)}>
        <StatGrid>
          <StatCell
            label="Cool side"
            {...formatQuantityParts('temperature', coolF)}
            detail={`To the ${formatCompassPoint(warmSideDeg + 180)}`}
          />
          <StatCell
            label="Warm side"
            {...formatQuantityParts('temperature', warmF)}
            detail={`To the ${warmSide}`}
          />
        </StatGrid>
      </Section>
      <Section>
        <CoordinatesRow position={position} />
      </Section>
    </>
  );
}

function MissingBreak({ request }: { request: ConditionsRequest }) {
  if (request.status === 'loading') return <LoadingState />;
  return (
    <ErrorState
      title="Couldn’t measure a break here"
      message="Tap another part of the line, or try again with a connection."
      onRetry={request.status === 'ready' ? undefined : request.retry}
    />
  );
}

/** Measures in tiles of the level and day that the map shows, which are already on the device. */
export function BreakScreen({ position }: { position: Position }) {
  const { lat, lon } = position;
  const { latSpan, lonSpan } = useMapRegion();
  const region = useMemo(() => ({ lat, lon, latSpan, lonSpan }), [lat, lon, latSpan, lonSpan]);
  const date = useSnapshot(getLayerState(useAppStore())).imageDate ?? undefined;
  const { tiles, request } = useViewTiles('sst', region, date);
  const entry = request.getEntry({ ...getTileKey('sst', selectTileLevel(region), position), date });
  const measurement = measureBreak(tiles, position);
  const depthText = useDepth(position).text;

  return (
    <Sheet title="Temperature Break" subtitle={depthText && `Depth ${depthText}`}>
      <ScrollBody>
        {measurement && entry ? (
          <BreakReport position={position} measurement={measurement} entry={entry} />
        ) : (
          <MissingBreak request={request} />
        )}
      </ScrollBody>
    </Sheet>
  );
}
