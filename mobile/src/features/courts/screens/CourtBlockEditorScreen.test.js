import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../tests/renderScreen';
import { formatTime } from '../../../utils/dates';
import { CourtBlockEditorScreen } from './CourtBlockEditorScreen';

const CREATE_ROUTE = 'POST /api/courts/c1/blocks';
const TIME_ZONE = 'Pacific/Honolulu';

function renderEditor() {
  return renderScreen(CourtBlockEditorScreen, {
    params: { courtId: 'c1', timeZone: TIME_ZONE },
    responses: { [CREATE_ROUTE]: { id: 'k1' } },
  });
}

it("sends the times in the court's time zone", async () => {
  const { fakeApi } = await renderEditor();
  fireEvent.press(screen.getByRole('button', { name: 'Block this time' }));
  await screen.findByText('Time blocked.');
  expect(formatTime(fakeApi.getRequests(CREATE_ROUTE)[0].body.startAt, TIME_ZONE)).toBe('8:00 AM');
});

it('rejects an end before the start', async () => {
  await renderEditor();
  fireEvent.press(screen.getByRole('button', { name: /^End time/ }));
  fireEvent.changeText(await screen.findByLabelText('Time value'), '07:00');
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Block this time' }));
  expect(await screen.findByText('The end has to be after the start.')).toBeOnTheScreen();
});
