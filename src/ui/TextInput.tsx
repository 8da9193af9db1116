import type { Ref } from 'react';
import {
  TextInput as NativeTextInput,
  Platform,
  StyleSheet,
  type TextInputProps,
} from 'react-native';
import { MIN_TARGET_SIZE, TEXT_STYLES } from './theme/metrics';
import { getStrongTint } from './theme/themes';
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
      selectionHandleColor={colors.action}
      // iOS colors the cursor with this and makes the highlight translucent; Android uses it as is.
      selectionColor={Platform.OS === 'android' ? getStrongTint(colors.action) : colors.action}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...TEXT_STYLES.body, minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, padding: 0 },
});
