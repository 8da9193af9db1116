import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { SCREEN_MARGIN, useIsLargeText } from '../theme';
import { useField, type EditorState } from './useEditor';

type Props<Values> = {
  editor: EditorState<Values>;
  name: string;
  /** Shown when the field is invalid and its schema declares no message. */
  invalidMessage: string;
  children: ReactNode;
};

/** Shows a field's error under its control, and lets the editor scroll to it. */
export function FieldFrame<Values>({ editor, name, invalidMessage, children }: Props<Values>) {
  const error = useField(editor, name).getError(invalidMessage);
  useAnnouncement(error);

  function registerView(view: View | null) {
    if (view) editor.fieldViews.set(name, view);
    else editor.fieldViews.delete(name);
  }

  return (
    <View ref={registerView} collapsable={false}>
      {children}
      {!!error && (
        <View accessible role="alert" style={styles.error}>
          <Icon name="alert-circle" size={18} color="danger" />
          <Text variant="caption" color="danger" style={styles.errorText}>
            {error}
          </Text>
        </View>
      )}
    </View>
  );
}

/** A label with its control on the right. The control wraps below when both do not fit. */
export function InlineField({ label, children }: { label: string; children: ReactNode }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.inline}>
      <Text variant="rowTitle" style={styles.inlineLabel}>
        {label}
      </Text>
      <View style={[styles.inlineControl, isLargeText && styles.fullWidth]}>{children}</View>
    </View>
  );
}

/** A label with its control below. */
export function StackedField({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.stacked}>
      <Text variant="rowTitle">{label}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 10 },
  errorText: { flex: 1 },
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 4,
  },
  inlineLabel: { paddingVertical: 12 },
  inlineControl: {
    flexGrow: 1,
    minWidth: 110,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
  },
  fullWidth: { width: '100%' },
  stacked: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
});
