import type { Ref } from 'react';
import { TextInput as NativeTextInput, StyleSheet, type TextInputProps } from 'react-native';
import { MIN_TARGET_SIZE, TEXT_STYLES } from './theme/metrics';
import { useTheme } from './theme/useTheme';

export function TextInput({
  style,
  ...inputProps
}: TextInputProps & { ref?: Ref<NativeTextInput> }) {
  const { colors, isDark } = useTheme();
  return (
    <NativeTextInput
      placeholderTextColor={colors.tertiaryText}
      cursorColor={colors.action}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...TEXT_STYLES.body, minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, padding: 0 },
});
