import { useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import { ModalQueueProvider } from './ModalQueue';
import { OverlayActionsContext, OverlayStateContext } from './OverlayContext';
import { OverlayOutlet } from './OverlayOutlet';

export function OverlayProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [confirmation, setConfirmation] = useState(null);
  const [outletIds, setOutletIds] = useState([]);

  const actions = useMemo(() => {
    function showToast(tone, message) {
      setToast({ tone, message });
      AccessibilityInfo.announceForAccessibility(message);
    }

    return {
      setOutletIds,
      hideToast: () => setToast(null),
      closeConfirmation: () => setConfirmation((current) => ({ ...current, isOpen: false })),
      confirm: (options) =>
        new Promise((resolve) => setConfirmation({ options, resolve, isOpen: true })),
      toast: {
        showSuccess: (message) => showToast('success', message),
        showInfo: (message) => showToast('info', message),
        showError: (error) =>
          showToast('error', typeof error === 'string' ? error : getErrorMessage(error)),
      },
    };
  }, []);

  const state = useMemo(
    () => ({ toast, confirmation, topOutletId: outletIds.at(-1) }),
    [toast, confirmation, outletIds],
  );

  return (
    <OverlayActionsContext value={actions}>
      <OverlayStateContext value={state}>
        <ModalQueueProvider>
          {children}
          <OverlayOutlet />
        </ModalQueueProvider>
      </OverlayStateContext>
    </OverlayActionsContext>
  );
}
