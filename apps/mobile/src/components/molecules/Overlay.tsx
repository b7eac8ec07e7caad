import { useEffect, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SurroundingPress } from '../atoms/Touchable';
import { handOverToast } from './toast';
import { ToastHost } from './ToastHost';

type Props = { label: string; onClose: () => void; children: ReactNode };

const closers = new Set<() => void>();

/** As Back would. A sheet that stayed open would cover whichever screen came next. */
export const closeOverlays = () => [...closers].forEach((close) => close());

/** The app's only `Modal`. On Android it is another window, with its own gestures and toasts. */
export const Overlay = ({ label, onClose, children }: Props) => {
  useEffect(() => handOverToast, []);
  useEffect(() => {
    closers.add(onClose);
    return () => void closers.delete(onClose);
  }, [onClose]);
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
