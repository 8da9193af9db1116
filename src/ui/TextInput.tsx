import type { Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput as NativeTextInput,
  View,
  type TextInputProps,
} from 'react-native';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { CARD_RADIUS, getStrongTint, MIN_TARGET_SIZE, TEXT_STYLES, useTheme } from './theme';

export function TextInput({
  style,
  ...inputProps
}: TextInputProps & { ref?: Ref<NativeTextInput> }) {
  const { colors, isDark } = useTheme();
  return (
    <NativeTextInput
      placeholderTextColor={colors.tertiaryText}
      cursorColor={colors.action}
      selectionHandleColor={colors.action}
      // iOS colors the cursor with this and makes the highlight translucent; Android uses it as is.
      selectionColor={Platform.OS === 'android' ? getStrongTint(colors.action) : colors.action}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

type SearchFieldProps = {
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
}: SearchFieldProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.searchField, { backgroundColor: colors.fill }]}>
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
        style={styles.searchInput}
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
  input: { ...TEXT_STYLES.body, minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, padding: 0 },
  searchField: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    borderRadius: CARD_RADIUS,
  },
  searchInput: { flex: 1 },
});
