import { render, screen } from '@testing-library/react-native';
import BootSplash from 'react-native-bootsplash';
import { App } from '../src/App';

test('a fresh install hides the splash and opens on sign-in, with the server that it was built for', async () => {
  render(<App />);
  expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Server: putlog.test' })).toBeOnTheScreen();
  expect(BootSplash.hide).toHaveBeenCalled();
});
