import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { renderWithProviders } from '../../../tests/renderScreen';
import { ActionSheet, BottomSheet, Button, useConfirm } from '..';

function ChainedSheets() {
  const [stepIndex, setStepIndex] = useState(0);
  return (
    <>
      <BottomSheet visible={stepIndex === 0} title="First sheet">
        <Button label="Next" onPress={() => setStepIndex(1)} />
      </BottomSheet>
      <BottomSheet visible={stepIndex === 1} title="Second sheet" />
    </>
  );
}

function SheetWithConfirmation({ onAnswer }) {
  const confirm = useConfirm();
  return (
    <BottomSheet visible title="Entry">
      <Button
        label="Remove"
        onPress={() => confirm({ title: 'Remove it?', confirmLabel: 'Yes' }).then(onAnswer)}
      />
    </BottomSheet>
  );
}

describe('overlays', () => {
  it('presents a sheet only after the previous one has left', async () => {
    await renderWithProviders(<ChainedSheets />);

    fireEvent.press(screen.getByLabelText('Next'));

    expect(screen.queryByText('Second sheet')).toBeNull();
    await screen.findByText('Second sheet');
    expect(screen.queryByText('First sheet')).toBeNull();
  });

  it.each([
    ['Yes', true],
    ['Cancel', false],
  ])('resolves %j in a confirmation above an open sheet to %j', async (label, expectedAnswer) => {
    const onAnswer = jest.fn();
    await renderWithProviders(<SheetWithConfirmation onAnswer={onAnswer} />);
    fireEvent.press(screen.getByLabelText('Remove'));

    fireEvent.press(await screen.findByLabelText(label));

    await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(expectedAnswer));
  });

  it('runs a menu action after its sheet has left', async () => {
    const onPress = jest.fn();
    await renderWithProviders(
      <ActionSheet visible onClose={jest.fn()} actions={[{ label: 'Share', onPress }]} />,
    );

    fireEvent.press(screen.getByLabelText('Share'));

    expect(onPress).not.toHaveBeenCalled();
    await waitFor(() => expect(onPress).toHaveBeenCalledTimes(1));
  });
});
