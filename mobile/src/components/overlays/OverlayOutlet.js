import { useContext, useEffect, useId } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { OverlayActionsContext, OverlayStateContext } from './OverlayContext';
import { Toast } from './Toast';

/**
 * Renders the toast and the confirmation dialog. A native modal covers the root view, so each open
 * sheet has its own outlet, and only the most recently mounted outlet renders.
 */
export function OverlayOutlet() {
  const id = useId();
  const { toast, confirmation, topOutletId } = useContext(OverlayStateContext);
  const { setOutletIds, hideToast, closeConfirmation } = useContext(OverlayActionsContext);

  useEffect(() => {
    setOutletIds((ids) => [...ids, id]);
    return () => setOutletIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setOutletIds]);

  function handleAnswer(isConfirmed) {
    closeConfirmation();
    confirmation.resolve(isConfirmed);
  }

  if (topOutletId !== id) {
    return null;
  }
  return (
    <>
      {confirmation && (
        <ConfirmDialog
          {...confirmation.options}
          visible={confirmation.isOpen}
          onAnswer={handleAnswer}
        />
      )}
      {toast && <Toast toast={toast} onTimeout={hideToast} />}
    </>
  );
}
