import { act, render, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { BottomSheet } from '../src/components/BottomSheet';
import { Dialogs } from '../src/components/Dialogs';
import { toast } from '../src/components/prompts';

const Page = ({ withSheet }) => (
  <>
    {withSheet && <BottomSheet title="Jay Okafor" />}
    <Dialogs />
  </>
);

test('a failure shows above an open sheet, and stays when the sheet closes', () => {
  render(<Page />);
  screen.rerender(<Page withSheet />);
  act(() => toast('No connection to the server.', 'danger'));
  expect(screen.getAllByText('No connection to the server.')).toHaveLength(1);
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('No connection to the server.')).toBeOnTheScreen();

  screen.rerender(<Page />);
  expect(screen.getByText('No connection to the server.')).toBeOnTheScreen();
});
