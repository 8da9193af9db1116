import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Station } from '@domain/conditions/stations';
import { DAY_MS } from '@domain/durations';
import { floorToMultiple } from '@domain/numbers';
import { joinText } from '@domain/text/joinText';
import { useReservedBoxes } from '@/map/hooks/useLabelSpace';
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
import { getStationBox } from '../viewStations';

const KIND_NAMES = { flood: 'Flood', ebb: 'Ebb', slack: 'Slack' };

/** Reads only the device's copy of NOAA's predictions, so that opening the layer sends no request. */
function useLocalPrediction(stationId: string): CurrentPrediction | undefined {
  const store = useAppStore();
  const startMs = floorToMultiple(useCorrectedNow(), DAY_MS);
  const [prediction, setPrediction] = useState<CurrentPrediction>();
  useEffect(() => {
    const station = { id: stationId };
    // Predicting the slider's whole range keeps the work out of a step.
    const range = { startMs, endMs: startMs + FORECAST_DURATION_MS };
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

function StationMarker({ station, timeMs }: { station: Station; timeMs: number }) {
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
  const label = prediction.isComputed ? `~${reading}` : reading;
  const towardDeg = isSlack ? undefined : current.towardDeg;
  const description = joinText(
    [kindName, reading, formatDirection(towardDeg), prediction.isComputed && '(computed)'],
    ' ',
  );

  return (
    <Marker
      position={station}
      accessibilityLabel={`Tidal current at ${station.name}: ${description}`}
      contentKey={[mode, label, towardDeg].join()}
      onPress={() => openMapDetail({ pathname: '/conditions', lat: station.lat, lon: station.lon })}
    >
      <View style={styles.target}>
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

export function StationCurrents({ stations, timeMs }: { stations: Station[]; timeMs: number }) {
  const boxes = useMemo(() => stations.map(getStationBox), [stations]);
  useReservedBoxes('station', boxes);
  return stations.map((station) => (
    <StationMarker key={station.id} station={station} timeMs={timeMs} />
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
