import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Dimensions, Modal, Platform, StyleSheet } from 'react-native';
import { Banner } from '../src/components/Banner';
import { BottomSheet } from '../src/components/BottomSheet';
import { Dialogs } from '../src/components/Dialogs';
import { ask, toast, usePrompts } from '../src/components/prompts';

const Page = ({ withSheet }) => (
  <>
    {withSheet && <BottomSheet title="Jay Okafor" />}
    <Dialogs />
  </>
);

const QUESTION = { title: 'Remove this record?', yes: 'Remove' };

const modalsShowing = () => screen.UNSAFE_queryAllByType(Modal).filter((modal) => modal.props.visible).length;
const pass = (ms) => act(() => jest.advanceTimersByTime(ms));

beforeAll(() => jest.useFakeTimers());

beforeEach(() => {
  jest.advanceTimersByTime(1000);
  usePrompts.setState({ question: null, toast: null });
});

test('a failure shows above an open sheet, and stays when the sheet closes', () => {
  render(<Page />);
  screen.rerender(<Page withSheet />);
  act(() => toast('No connection to the server.', 'danger'));
  expect(screen.getAllByText('No connection to the server.')).toHaveLength(1);
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('No connection to the server.')).toBeOnTheScreen();

  screen.rerender(<Page />);
  expect(screen.getByText('No connection to the server.')).toBeOnTheScreen();
});

test('a question over a sheet can be answered, and on an iPhone opens no second modal', async () => {
  render(<Page withSheet />);
  let answer;
  act(() => {
    answer = ask(QUESTION);
  });
  expect(modalsShowing()).toBe(Platform.OS === 'ios' ? 1 : 2);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Remove' })));
  expect(await answer).toBe(true);
  expect(screen.getByText('Jay Okafor')).toBeOnTheScreen();
});

test('on an iPhone, a modal waits for the one that is closing', () => {
  render(<Page withSheet />);
  act(() => {
    screen.rerender(<Page />);
    ask(QUESTION);
  });
  expect(modalsShowing()).toBe(Platform.OS === 'ios' ? 0 : 1);
  pass(200);
  expect(screen.getByText(QUESTION.title)).toBeOnTheScreen();
});

test('a toast rises above the keyboard', () => {
  const bottom = () => StyleSheet.flatten(screen.UNSAFE_getAllByProps({ role: 'alert' }).pop().props.style).bottom;
  render(<Page />);
  act(() => toast('Saved'));
  const endCoordinates = { screenY: Dimensions.get('screen').height - 300 };
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
  expect(bottom()).toBeGreaterThan(300);
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(bottom()).toBeLessThan(300);
});

test('VoiceOver is told of a toast and of “Not saved”, and not of an ordinary banner', () => {
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  render(
    <>
      <Banner title="Update Putlog" />
      <Banner role="alert" title="Not saved" message="Check “Name”." />
      <Dialogs />
    </>,
  );
  act(() => toast('1 entry approved'));
  const spoken = announce.mock.calls.map(([words]) => words);
  expect(spoken).toEqual(Platform.OS === 'ios' ? ['Not saved. Check “Name”.', '1 entry approved'] : []);
});

test('VoiceOver is told nothing by a screen that is behind another', () => {
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  render(
    <NavigationContext value={{ isFocused: () => false }}>
      <Banner role="alert" title="Not saved" />
    </NavigationContext>,
  );
  expect(announce).not.toHaveBeenCalled();
});
