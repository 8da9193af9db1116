import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NearbyStation, Station } from '@domain/conditions/stations';
import { DAY_MS } from '@domain/durations';
import { floorToMultiple } from '@domain/numbers';
import { joinText } from '@domain/text/joinText';
import { useLabelObstacles, useReservedBoxes } from '@/map/hooks/useLabelSpace';
import { useMapRegion } from '@/map/hooks/useMapRegion';
import { useOpenMapDetail } from '@/map/hooks/useOpenMapDetail';
import { useServices } from '@/services/ServicesContext';
import { useAppStore } from '@/store/StoreContext';
import { useCorrectedNow } from '@/ui/hooks/useNow';
import { useUnits } from '@/ui/hooks/useUnits';
import { Text } from '@/ui/Text';
import { MIN_TARGET_SIZE, useTheme } from '@/ui/theme';
import { readCachedConditions } from '../../cache/readCachedConditions';
import { formatDirection } from '../../calculations/conditionsText';
import {
  calculateCurrentState,
  createCurrentPrediction,
  type CurrentPrediction,
} from '../../calculations/currents';
import { FORECAST_DURATION_MS } from '../../calculations/forecast';
import { listCurrentKeys } from '../../calculations/requiredKeys';
import { DirectionArrow } from '../../components/DirectionArrow';
import { placeStationLabels } from '../viewStations';

const KIND_NAMES = { flood: 'Flood', ebb: 'Ebb', slack: 'Slack' };

/** Reads only the device's copy of NOAA's predictions, so that opening the layer sends no request. */
function useLocalPrediction(stationId: string): CurrentPrediction | undefined {
  const store = useAppStore();
  const startMs = floorToMultiple(useCorrectedNow(), DAY_MS);
  const [prediction, setPrediction] = useState<CurrentPrediction>();
  useEffect(() => {
    const station = { id: stationId };
    // Predicting the slider's whole range keeps the work out of a step.
    const range = { startMs, endMs: startMs + DAY_MS + FORECAST_DURATION_MS };
    let isMounted = true;
    void readCachedConditions(store, listCurrentKeys(station, range)).then((getEntry) => {
      if (isMounted) setPrediction(createCurrentPrediction(station, range, getEntry));
    });
    return () => {
      isMounted = false;
    };
  }, [store, stationId, startMs]);
  return prediction;
}

type MarkerProps = { station: Station; offsetY?: number; timeMs: number };

function StationMarker({ station, offsetY = 0, timeMs }: MarkerProps) {
  const { Marker } = useServices().map;
  const { mode, colors } = useTheme();
  const { formatQuantity } = useUnits();
  const openMapDetail = useOpenMapDetail();
  const prediction = useLocalPrediction(station.id);
  const current = prediction && calculateCurrentState(prediction.events, timeMs);
  if (!current) return null;

  const kindName = KIND_NAMES[current.kind];
  const isSlack = current.kind === 'slack';
  const reading = isSlack ? kindName : formatQuantity('speed', current.speedKt);
  const label = prediction.isComputed ? `≈${reading}` : reading;
  const towardDeg = isSlack ? undefined : current.towardDeg;
  const description = joinText(
    [
      kindName,
      !isSlack && reading,
      formatDirection(towardDeg),
      prediction.isComputed && '(computed)',
    ],
    ' ',
  );
  // The marker is centered on the station, so a margin moves the label by half of its size.
  const offsetStyle = offsetY < 0 ? { marginTop: -2 * offsetY } : { marginBottom: 2 * offsetY };

  return (
    <Marker
      position={station}
      accessibilityLabel={`Tidal current at ${station.name}: ${description}`}
      contentKey={[mode, label, towardDeg, offsetY].join()}
      onPress={() => openMapDetail({ pathname: '/conditions', lat: station.lat, lon: station.lon })}
    >
      <View style={[styles.target, offsetStyle]}>
        <View
          style={[styles.pill, { backgroundColor: colors.grouped, borderColor: colors.divider }]}
        >
          {towardDeg !== undefined && <DirectionArrow towardDeg={towardDeg} size={16} />}
          <Text variant="label" allowFontScaling={false}>
            {label}
          </Text>
        </View>
      </View>
    </Marker>
  );
}

type Props = { stations: NearbyStation[]; timeMs: number };

export function StationCurrents({ stations, timeMs }: Props) {
  const labels = placeStationLabels(stations, useMapRegion(), useLabelObstacles('station'));
  useReservedBoxes('station', labels);
  return labels.map(({ station, offsetY }) => (
    <StationMarker key={station.id} station={station} offsetY={offsetY} timeMs={timeMs} />
  ));
}

const styles = StyleSheet.create({
  target: { height: MIN_TARGET_SIZE, justifyContent: 'center' },
  pill: {
    height: 26,
    paddingHorizontal: 8,
    borderRadius: 13,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
});
