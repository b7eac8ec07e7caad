import { useEffect, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SurroundingPress } from '../atoms/Touchable';
import { handOverToast } from './toast';
import { ToastHost } from './ToastHost';

type Props = { label: string; onClose: () => void; children: ReactNode };

/** The app's only `Modal`. On Android it is another window, with its own gestures and toasts. */
export const Overlay = ({ label, onClose, children }: Props) => {
  useEffect(() => handOverToast, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <SurroundingPress value={{}}>{children}</SurroundingPress>
        <ToastHost position="top" />
      </GestureHandlerRootView>
    </Modal>
  );
};
