import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSnapshot } from 'valtio';
import type { FakeDialogs } from './fakeDialogs';

/** Draws the oldest open dialog, in place of the platform's alert. */
export function FakeDialogHost({ dialogs }: { dialogs: FakeDialogs }) {
  const dialog = useSnapshot(dialogs.state).openDialogs[0];
  if (!dialog) return null;
  return (
    <Modal transparent onRequestClose={() => dialog.close(null)}>
      <View style={styles.backdrop}>
        <View testID="dialog" style={styles.dialog}>
          <Text style={styles.title}>{dialog.title}</Text>
          {dialog.message ? <Text style={styles.message}>{dialog.message}</Text> : null}
          {dialog.buttons.map((button) => (
            <Pressable
              key={button.label}
              role="button"
              style={styles.button}
              onPress={() => dialog.close(button.value)}
            >
              <Text style={[styles.label, button.style === 'destructive' && styles.destructive]}>
                {button.label}
              </Text>
            </Pressable>
          ))}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#0006' },
  dialog: { width: 300, gap: 8, padding: 16, borderRadius: 24, backgroundColor: '#F7F7F7' },
  title: { fontSize: 17, fontWeight: '600' },
  message: { fontSize: 15, marginBottom: 8 },
  button: { minHeight: 44, justifyContent: 'center', borderRadius: 22, backgroundColor: '#E3E3E6' },
  label: { fontSize: 17, fontWeight: '500', textAlign: 'center' },
  destructive: { color: '#C4161C' },
});
