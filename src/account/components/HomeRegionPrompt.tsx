import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppStore } from '@/store/StoreContext';
import { Button, ButtonRow } from '@/ui/Button';
import { FloatingCard } from '@/ui/Floating';
import { useAction } from '@/ui/hooks/useAction';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { dismissHomeRegionPrompt, useIsHomeRegionPromptDue } from '../homeRegion';
import { HomeRegionPicker, type HomeRegionSource } from './HomeRegionPicker';

/** A card over the map that offers a new account the choice of its home region. */
export function HomeRegionPrompt() {
  const store = useAppStore();
  const isDue = useIsHomeRegionPromptDue();
  const [source, setSource] = useState<HomeRegionSource>();
  const dismiss = useAction('Couldn’t close this card', () => dismissHomeRegionPrompt(store));
  if (!isDue) return null;

  return (
    <FloatingCard>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text role="heading" variant="headline">
            Where do you fish?
          </Text>
          <Text variant="caption">Set a home region for local notices.</Text>
        </View>
        <IconButton
          icon="close"
          label="Skip home region"
          color="secondaryText"
          onPress={dismiss.run}
        />
      </View>
      <ButtonRow>
        <Button label="Choose Region" onPress={() => setSource('list')} />
        <Button label="Pick on Map" variant="secondary" onPress={() => setSource('map')} />
      </ButtonRow>
      {source && <HomeRegionPicker source={source} onClose={() => setSource(undefined)} />}
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', marginBottom: 12, marginRight: -8 },
  texts: { flex: 1, gap: 2 },
});
