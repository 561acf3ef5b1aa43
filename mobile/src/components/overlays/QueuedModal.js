import { useEffect, useEffectEvent, useState } from 'react';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../../theme';
import { ModalQueueProvider, useModalQueue } from './ModalQueue';

const TRANSITION_DURATION_MS = 200;
// iOS dismisses the native view controller asynchronously after `onModalHide`.
const NATIVE_DISMISSAL_DELAY_MS = 60;

export function QueuedModal({ visible, onClose, onHidden, children, ...modalProps }) {
  const { colors } = useTheme();
  const { isMounted, isPresented, release } = useModalQueue(visible);
  const [isDismissing, setIsDismissing] = useState(false);
  const duration = useReducedMotion() ? 1 : TRANSITION_DURATION_MS;

  const finishDismissal = useEffectEvent(() => {
    setIsDismissing(false);
    release();
    onHidden?.();
  });

  useEffect(() => {
    if (!isDismissing) {
      return undefined;
    }
    const timeoutId = setTimeout(() => finishDismissal(), NATIVE_DISMISSAL_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isDismissing]);

  if (!isMounted || isDismissing) {
    return null;
  }
  return (
    <Modal
      isVisible={isPresented}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={() => setIsDismissing(true)}
      backdropColor={colors.scrim}
      backdropOpacity={0.6}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      useNativeDriver
      statusBarTranslucent
      navigationBarTranslucent
      {...modalProps}
    >
      <ModalQueueProvider>{children}</ModalQueueProvider>
    </Modal>
  );
}
