import { StyleSheet, View } from 'react-native';
import type { Station } from '@domain/conditions/stations';
import { joinText } from '@domain/text/joinText';
import { useOpenMapDetail } from '@/map/hooks/useOpenMapDetail';
import { useServices } from '@/services/ServicesContext';
import { useNow } from '@/ui/hooks/useNow';
import { useUnits } from '@/ui/hooks/useUnits';
import { Text } from '@/ui/Text';
import { MIN_TARGET_SIZE } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/useTheme';
import { useConditionsSet } from '../../cache/useConditions';
import { describeDirection } from '../../calculations/conditionsText';
import {
  calculateCurrentState,
  listCurrentEvents,
  type CurrentState,
} from '../../calculations/currents';
import { FORECAST_DURATION_MS } from '../../calculations/forecast';
import { listCurrentKeys } from '../../calculations/requiredKeys';
import { DirectionArrow } from '../../components/DirectionArrow';

const KIND_NAMES = { flood: 'Flood', ebb: 'Ebb', slack: 'Slack' };

function StationMarker({ station, current }: { station: Station; current: CurrentState }) {
  const { Marker } = useServices().map;
  const { mode, colors } = useTheme();
  const { formatQuantity } = useUnits();
  const openMapDetail = useOpenMapDetail();

  const kindName = KIND_NAMES[current.kind];
  const isSlack = current.kind === 'slack';
  const reading = isSlack ? kindName : formatQuantity('speed', current.speedKt);
  const towardDeg = isSlack ? undefined : current.towardDeg;
  const description = joinText([kindName, reading, describeDirection(towardDeg)], ' ');

  return (
    <Marker
      position={station}
      accessibilityLabel={`Tidal current at ${station.name}: ${description}`}
      contentKey={[mode, reading, towardDeg].join()}
      onPress={() => openMapDetail({ pathname: '/conditions', lat: station.lat, lon: station.lon })}
    >
      <View style={styles.target}>
        <View
          style={[styles.pill, { backgroundColor: colors.grouped, borderColor: colors.divider }]}
        >
          {towardDeg !== undefined && <DirectionArrow towardDeg={towardDeg} size={16} />}
          <Text variant="label" allowFontScaling={false}>
            {reading}
          </Text>
        </View>
      </View>
    </Marker>
  );
}

export function StationCurrents({ stations, timeMs }: { stations: Station[]; timeMs: number }) {
  const nowMs = useNow();
  // Loading the slider's whole range keeps requests out of a step.
  const range = { startMs: nowMs, endMs: nowMs + FORECAST_DURATION_MS };
  const { getEntry } = useConditionsSet(
    stations.flatMap((station) => listCurrentKeys(station, range)),
  );

  return stations.map((station) => {
    const current = calculateCurrentState(listCurrentEvents(station, range, getEntry), timeMs);
    return current && <StationMarker key={station.id} station={station} current={current} />;
  });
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
