import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { Platform, ScrollView, Settings, StyleSheet } from 'react-native';
import { Screen } from '../src/components/Screen';
import { SignaturePad } from '../src/scenes/SiteLogs/SignaturePad';
import { useRecorder } from '../src/scenes/SiteLogs/useRecorder';
import { DragArea } from '../src/scenes/Vehicles/DragArea';

const Stack = createStackNavigator();

const touchAt = (x, y) => ({ nativeEvent: { locationX: x, locationY: y, pageX: x, pageY: y } });

test('an iPhone’s page stands still during a booking drag, however it ends', () => {
  const Calendar = () => (
    <Screen title="Van">
      <DragArea onDrop={jest.fn()} onCancel={jest.fn()} />
    </Screen>
  );
  render(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Screen name="Van" component={Calendar} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  const [outer, inner] = screen.UNSAFE_getByType(DragArea).findAllByType('View');
  const scrolls = () => screen.UNSAFE_getByType(ScrollView).props.scrollEnabled;
  for (const ending of ['onResponderRelease', 'onResponderTerminate']) {
    act(() => inner.props.onResponderGrant(touchAt(0, 0)));
    act(() => outer.props.onResponderGrant(touchAt(20, 0)));
    expect(scrolls()).toBe(Platform.OS !== 'ios');
    act(() => outer.props[ending](touchAt(60, 40)));
    expect(scrolls()).toBe(true);
  }
});

test('the signature pad takes its width from the height that is left, and draws to scale', () => {
  const onDone = jest.fn();
  render(<SignaturePad onDone={onDone} />);
  const pad = () => screen.getByLabelText('Signature pad');
  const space = screen.UNSAFE_root.findAll(({ props }) => props.onLayout && props.style?.overflow === 'hidden').pop();
  act(() => space.props.onLayout({ nativeEvent: { layout: { width: 496, height: 100 } } }));
  expect(StyleSheet.flatten(pad().props.style).width).toBe(150);
  act(() => pad().props.onResponderGrant(touchAt(150, 100)));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onDone).toHaveBeenCalledWith(expect.stringContaining('d="M600 400'));
});

if (Platform.OS === 'ios') {
  test('the screen stays on for as long as a voice note is recorded', async () => {
    const { result } = renderHook(() => useRecorder(jest.fn()));
    await act(result.current.start);
    expect(Settings.set).toHaveBeenLastCalledWith({ keepsScreenOn: true });
    await act(result.current.finish);
    expect(Settings.set).toHaveBeenLastCalledWith({ keepsScreenOn: false });
  });
}
