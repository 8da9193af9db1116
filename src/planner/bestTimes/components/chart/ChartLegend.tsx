import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Text } from '@/ui/Text';
import { LightMark, SolunarMark, StatusMark, TideMark } from './marks';

const SWATCH_SIZE = 14;
const SWATCH_BOX = { y: 0, width: SWATCH_SIZE, height: SWATCH_SIZE };
const CENTER_X = SWATCH_SIZE / 2;

const MARKS_BY_LABEL = {
  'In limits': <StatusMark status="withinLimits" box={SWATCH_BOX} />,
  'Over a limit': <StatusMark status="overLimit" box={SWATCH_BOX} />,
  Advisory: <StatusMark status="advisory" box={SWATCH_BOX} />,
  'Tide in': <TideMark kind="incoming" box={SWATCH_BOX} x={CENTER_X} />,
  'Major period': <SolunarMark kind="major" box={SWATCH_BOX} x={CENTER_X} />,
  'No forecast': <StatusMark status="noForecast" box={SWATCH_BOX} />,
  'Tide out': <TideMark kind="outgoing" box={SWATCH_BOX} x={CENTER_X} />,
  'Minor period': <SolunarMark kind="minor" box={SWATCH_BOX} x={CENTER_X} />,
  'Dawn, dusk': <LightMark light="dawn" box={SWATCH_BOX} />,
};

export function ChartLegend() {
  return (
    <View style={styles.legend}>
      {Object.entries(MARKS_BY_LABEL).map(([label, mark]) => (
        <View key={label} style={styles.item}>
          <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
            {mark}
          </Svg>
          <Text variant="axis" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 4, paddingTop: 4 },
  item: { width: '33.3%', flexDirection: 'row', alignItems: 'center', gap: 5 },
  label: { flex: 1 },
});
