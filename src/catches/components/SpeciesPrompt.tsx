import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Position } from '@domain/geo';
import { useUserPosition } from '@/map/hooks/useUserLocation';
import { Button } from '@/ui/Button';
import { filterOptions } from '@/ui/options';
import { ScrollBody } from '@/ui/ScrollBody';
import { HeaderButton, Sheet } from '@/ui/Sheet';
import { SearchField } from '@/ui/TextInput';
import { useSpeciesSuggestions } from '../hooks/useSuggestions';
import { getSpeciesKey } from '../species/speciesNames';

const MAX_MATCH_COUNT = 16;

type Props = {
  subtitle: string;
  position?: Position;
  onSelect(species: string): void;
  onCancel(): void;
};

/** Asks for a species, with buttons large enough for a wet thumb. */
export function SpeciesPrompt({ subtitle, position, onSelect, onCancel }: Props) {
  const userPosition = useUserPosition() ?? undefined;
  const { suggestedNames, options } = useSpeciesSuggestions(position ?? userPosition);
  const [query, setQuery] = useState('');
  const typedText = query.trim();
  const names = typedText
    ? filterOptions(options, typedText)
        .slice(0, MAX_MATCH_COUNT)
        .map(({ value }) => value)
    : suggestedNames;
  const isCustomText =
    typedText !== '' && !names.some((name) => getSpeciesKey(name) === getSpeciesKey(typedText));

  return (
    <Sheet
      title="Which Species?"
      subtitle={subtitle}
      left={<HeaderButton label="Cancel" onPress={onCancel} />}
      right={null}
      onClose={onCancel}
      toolbar={
        <SearchField
          label="Search species"
          placeholder="Search or type your own"
          value={query}
          onChange={setQuery}
        />
      }
    >
      <ScrollBody>
        <View style={styles.grid}>
          {names.map((name) => (
            <Button
              key={name}
              variant="secondary"
              label={name}
              style={styles.button}
              onPress={() => onSelect(name)}
            />
          ))}
        </View>
        {isCustomText && (
          <Button label={`Use “${typedText}”`} onPress={() => onSelect(typedText)} />
        )}
      </ScrollBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  button: { flexGrow: 1, flexBasis: '40%', minHeight: 88 },
});
