import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';
import { CARD_RADIUS } from './theme/metrics';
import { useTheme } from './theme/useTheme';

type Props = {
  label: string;
  placeholder?: string;
  value: string;
  onChange(text: string): void;
  onSubmit?(): void;
  autoFocus?: boolean;
};

export function SearchField({
  label,
  placeholder = label,
  value,
  onChange,
  onSubmit,
  autoFocus,
}: Props) {
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.fill }]}>
      <Icon name="magnify" size={22} color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={() => onSubmit?.()}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="secondaryText"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    borderRadius: CARD_RADIUS,
  },
  input: { flex: 1 },
});
