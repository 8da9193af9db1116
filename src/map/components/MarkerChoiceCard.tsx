import { FlatList, StyleSheet, View } from 'react-native';
import { formatNumber } from '@domain/text/numberText';
import { IconButton } from '@/ui/Button';
import { FloatingCard } from '@/ui/Floating';
import { Row } from '@/ui/Row';
import { Separator } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { SCREEN_MARGIN } from '@/ui/theme';
import type { MarkerChoice } from '../markerGroups';

type Props = { choices: MarkerChoice[]; onClose(): void };

/** A card and not a modal, because iOS cannot present a modal from a screen under an open sheet. */
export function MarkerChoiceCard({ choices, onClose }: Props) {
  function selectChoice(choice: MarkerChoice) {
    onClose();
    choice.onPress();
  }

  return (
    <FloatingCard isOpaque style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="headline" style={styles.title}>
          {formatNumber(choices.length)} at this spot
        </Text>
        <IconButton icon="close" label="Close list" color="secondaryText" onPress={onClose} />
      </View>
      <FlatList
        data={choices}
        initialNumToRender={20}
        ItemSeparatorComponent={Separator}
        renderItem={({ item }) => (
          <Row
            title={item.title}
            subtitle={item.subtitle}
            icon={item.icon}
            iconColor={item.color}
            onPress={() => selectChoice(item)}
          />
        )}
      />
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    // Above the map's controls, which are later siblings.
    zIndex: 2,
    top: '22%',
    left: SCREEN_MARGIN / 2,
    right: SCREEN_MARGIN / 2,
    maxHeight: '44%',
    padding: 0,
    paddingBottom: 12,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: 4, paddingLeft: SCREEN_MARGIN },
  title: { flex: 1 },
});
