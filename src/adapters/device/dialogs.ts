import { Alert } from 'react-native';
import type { Dialogs } from '@/services/dialogs';

export function createDialogs(): Dialogs {
  return {
    showDialog: ({ title, message, buttons }) =>
      new Promise((resolve) => {
        // Android ignores `style` and makes the last button the confirming one.
        const orderedButtons = [
          ...buttons.filter(({ style }) => style === 'cancel'),
          ...buttons.filter(({ style }) => style !== 'cancel'),
        ];
        const alertButtons = orderedButtons.map(({ label, style, value }) => ({
          text: label,
          style,
          onPress: () => resolve(value),
        }));
        Alert.alert(title, message, alertButtons, {
          cancelable: true,
          onDismiss: () => resolve(null),
        });
      }),
  };
}
