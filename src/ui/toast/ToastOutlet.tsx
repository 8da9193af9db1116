import { useContext, useEffect, useId } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '../Button';
import { FloatingCard } from '../Floating';
import { Text } from '../Text';
import { ToastOutletContext } from './ToastProvider';

/**
 * A position at which the toast can appear. A native sheet covers the root view, so the map and
 * every sheet have an outlet, and only the most recently mounted one draws.
 */
export function ToastOutlet({ style }: { style?: StyleProp<ViewStyle> }) {
  const outletId = useId();
  const state = useContext(ToastOutletContext);
  const registerOutlet = state?.registerOutlet;
  useEffect(() => registerOutlet?.(outletId), [registerOutlet, outletId]);

  if (!state?.toast || state.activeOutletId !== outletId) return null;
  return (
    <FloatingCard isOpaque style={[styles.toast, style]}>
      <Text variant="rowTitle" style={styles.message}>
        {state.toast.message}
      </Text>
      <View style={styles.actions}>
        {state.toast.actions?.map(({ label, onPress }) => (
          <Button
            key={label}
            variant="plain"
            label={label}
            onPress={() => {
              state.dismissToast();
              onPress();
            }}
          />
        ))}
      </View>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: 16,
    paddingVertical: 4,
    paddingRight: 8,
  },
  message: { flexGrow: 1, flexBasis: 140, paddingVertical: 12 },
  actions: { flexDirection: 'row', gap: 4 },
});
