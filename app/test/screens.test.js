import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { format } from 'node:util';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import STYLE_NAMES from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';
import { App } from '../src/App';
import { TABS } from '../src/navigation/tabs';
import { SCREENS } from '../src/scenes/screens';
import { beginSession, updateSession } from '../src/services/session';
import { blobUtil, files } from './support/blobUtil';
import { enterDemo, VISITS } from './support/everyScreen';

// Through Node's own loader, since Jest's cannot read `import.meta`.
const { spawnDemo } = process.getBuiltinModule('module').createRequire(__filename)('../../api/test/support/process.js');

const COMPONENTS = { ...SCREENS, ...Object.fromEntries(TABS.map((tab) => [tab.name, tab])) };

// React Navigation's cards and the drag areas set these on purpose, and a phone ignores them.
const MEANT_FOR_BROWSERS = ['visibility', 'touchAction'];

let server;
let records;
let logged;
let clients;

const downloadTo = ({ path }) => ({
  fetch: (method, url, headers) => {
    const task = fetch(url, { method, headers }).then(async (response) => {
      files.set(path, Buffer.from(await response.arrayBuffer()));
      return { info: () => ({ status: response.status, headers: Object.fromEntries(response.headers) }) };
    });
    return Object.assign(task, { progress: () => task });
  },
});

beforeAll(async () => {
  jest.spyOn(blobUtil, 'config').mockImplementation(downloadTo);
  server = await spawnDemo();
  ({ clients, records } = await enterDemo(server));
  updateSession({ server: server.url });
});

afterAll(() => server.stop());

beforeEach(() => {
  // Replies and timers arrive when they will, as on a phone.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  logged = [];
  for (const level of ['error', 'warn'])
    jest.spyOn(console, level).mockImplementation((...parts) => logged.push(format(...parts)));
});

/** What a browser forgives and a phone does not: a style that only CSS has, and text outside a Text. */
const webOnlyIn = ({ type, props, children }) => [
  ...Object.keys(StyleSheet.flatten(props.style) ?? {}).filter(
    (name) => !(name in STYLE_NAMES) && !MEANT_FOR_BROWSERS.includes(name),
  ),
  ...(children ?? []).flatMap((child) =>
    child.type ? webOnlyIn(child) : type === 'Text' ? [] : `“${child}” in a ${type}`,
  ),
];

const expectSound = async () => {
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
  await waitFor(() => expect(client.isFetching() + screen.queryAllByLabelText('Loading').length).toBe(0));
  const failed = client.getQueryCache().findAll({ predicate: (query) => query.state.error });
  expect(failed.map((query) => `${query.queryKey}: ${query.state.error.message}`)).toEqual([]);
  expect(
    screen.queryAllByText(/\b(undefined|null|NaN|Invalid Date|object Object)\b/).map((text) => text.props.children),
  ).toEqual([]);
  expect([screen.toJSON()].flat().flatMap(webOnlyIn)).toEqual([]);
  expect(logged).toEqual([]);
};

const press = async (control) => {
  await act(async () => fireEvent.press(control));
  await expectSound();
};

const signInAs = async (who) => beginSession({ token: clients[who].token, user: await clients[who].get('/me') });

const navigationOf = (name) => screen.UNSAFE_getByType(COMPONENTS[name].component).props.navigation;

const open = async (name, params) => {
  render(<App />);
  await screen.findByRole('link', { name: 'Home' });
  await act(async () => navigationOf('Home').navigate(name in SCREENS ? name : `${name}Tab`, params));
  expect(navigationOf(name).isFocused()).toBe(true);
  await expectSound();
};

test('no screen is left out', () => {
  const visited = Object.values(VISITS).flatMap((visits) => visits.map(([name]) => name));
  expect(Object.keys(COMPONENTS).filter((name) => !visited.includes(name))).toEqual([]);
});

describe.each(Object.keys(VISITS))('as %s', (who) => {
  beforeAll(() => signInAs(who));

  test.each(VISITS[who].map(([name, params, taps = []]) => [name, params, taps]))(
    '%s draws its data',
    async (name, params, taps) => {
      await open(name, params?.(records));
      for (const tap of taps) await press(screen.getAllByRole('button', { name: tap })[0]);
      if (!taps.length)
        for (const index of screen.queryAllByRole('tab').keys()) await press(screen.getAllByRole('tab')[index]);
    },
  );
});

if (Platform.OS === 'android') {
  test('the back button asks before it leaves a changed form', async () => {
    await signInAs('alex');
    await open('ItemForm');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Podger');
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    await press(await screen.findByRole('button', { name: 'Keep editing' }));
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Podger');

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    await press(await screen.findByRole('button', { name: 'Leave' }));
    expect(navigationOf('Home').isFocused()).toBe(true);
  });
}
