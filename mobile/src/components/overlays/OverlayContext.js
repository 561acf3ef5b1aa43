import { createContext, useContext } from 'react';

export const OverlayActionsContext = createContext(null);

export const OverlayStateContext = createContext(null);

/** Returns `confirm({title, message, confirmLabel, cancelLabel, destructive})`, which resolves to a boolean. */
export function useConfirm() {
  return useContext(OverlayActionsContext).confirm;
}

/** Returns `{showSuccess, showInfo, showError}`. `showError` takes a message or an API error. */
export function useToast() {
  return useContext(OverlayActionsContext).toast;
}
