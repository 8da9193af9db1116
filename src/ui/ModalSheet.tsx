import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Sheet, type SheetProps } from './Sheet';
import { useTheme } from './theme/useTheme';

type Props = Omit<SheetProps, 'isFullScreen'> & { onClose(): void };

/** A sheet that is not a route, so it can return a value to its parent. Mount it to open it. */
export function ModalSheet(props: Props) {
  const { colors } = useTheme();
  return (
    <Modal
      animationType="slide"
      presentationStyle="pageSheet"
      allowSwipeDismissal
      statusBarTranslucent
      navigationBarTranslucent
      backdropColor={colors.page}
      onRequestClose={props.onClose}
    >
      <GestureHandlerRootView>
        <Sheet {...props} isFullScreen={Platform.OS !== 'ios'} />
      </GestureHandlerRootView>
    </Modal>
  );
}
