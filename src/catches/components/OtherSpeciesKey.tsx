import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { KeypadKey } from '@/ui/KeypadKey';
import { OptionPicker } from '@/ui/OptionPicker';
import type { Option } from '@/ui/options';

type Props = {
  options: Option<string>[];
  style?: StyleProp<ViewStyle>;
  onSelect(species: string): void;
};

/** The last of a group of species keys. It opens the full list, which accepts free text. */
export function OtherSpeciesKey({ options, style, onSelect }: Props) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <KeypadKey
        variant="words"
        label="Other…"
        accessibilityLabel="Other species"
        style={style}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <OptionPicker
          title="Species"
          options={options}
          createCustomValue={(text) => text}
          onSelect={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
