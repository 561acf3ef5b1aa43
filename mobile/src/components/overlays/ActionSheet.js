import { useState } from 'react';

import { ListGroup } from '../layout/ListGroup';
import { ListRow } from '../layout/ListRow';
import { BottomSheet } from './BottomSheet';

/** Runs the selected action after the sheet has left the screen, so it may present native UI. */
export function ActionSheet({ visible, onClose, title = 'Options', actions }) {
  const [selectedAction, setSelectedAction] = useState(null);

  function handleHidden() {
    if (selectedAction) {
      setSelectedAction(null);
      onClose();
      selectedAction.onPress();
    }
  }

  return (
    <BottomSheet
      visible={visible && !selectedAction}
      onClose={onClose}
      onHidden={handleHidden}
      title={title}
    >
      <ListGroup>
        {actions.filter(Boolean).map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            destructive={action.destructive}
            disabled={action.disabled}
            hideIndicator
            onPress={() => setSelectedAction(action)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
