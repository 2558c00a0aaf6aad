import { render, screen } from '@testing-library/react-native';
import BootSplash from 'react-native-bootsplash';
import { App } from '../src/App';
import { SignedOut } from '../src/navigation/SignedOut';

jest.mock('../src/navigation/SignedOut', () => ({
  SignedOut: jest.fn(jest.requireActual('../src/navigation/SignedOut').SignedOut),
}));

test('a fresh install hides the splash and opens on sign-in, with the server that it was built for', async () => {
  render(<App />);
  expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Server: putlog.test' })).toBeOnTheScreen();
  expect(BootSplash.hide).toHaveBeenCalled();
});

test('a crash in the first render takes the splash off the way out', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  BootSplash.hide.mockClear();
  SignedOut.mockImplementation(() => {
    throw new Error('A screen failed');
  });
  render(<App />);
  expect(await screen.findByRole('button', { name: 'Back to Home' })).toBeOnTheScreen();
  expect(BootSplash.hide).toHaveBeenCalled();
});
