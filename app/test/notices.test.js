import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { addDays, today } from '../../rules/basics/time.js';
import { Stack } from '../src/navigation/stack';
import { useNotices } from '../src/scenes/Notices/useNotices';
import { ExpiringDocuments } from '../src/scenes/Vehicles/ExpiringDocuments';
import { createLocalChannel } from '../src/services/push/localChannel';
import { noticesThrough } from '../src/services/push/notices';
import { createPhoneChannel } from '../src/services/push/phoneChannel';
import { beginSession } from '../src/services/session';
import { centre } from './support/notificationCentre';

const MOT = {
  id: 'notice',
  vehicle_id: 'van',
  reg: 'AB12 CDE',
  name: 'MOT',
  expiry: addDays(today(), 20),
  delivered_to: null,
};

const Listener = ({ deliver }) => useNotices(deliver);

const openApp = async (changes) => {
  const channel = { ...createLocalChannel(jest.fn()), ...changes };
  const receipts = [];
  global.fetch = async (url, { body }) => {
    if (body) receipts.push(JSON.parse(body));
    return { status: 200, text: async () => JSON.stringify({ ok: true, data: [MOT] }) };
  };
  await beginSession({ token: 'token', user: { id: 'olive', role: 'office', active: true } });
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  render(
    <QueryClientProvider client={client}>
      <Listener deliver={noticesThrough(channel)} />
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Home" component={ExpiringDocuments} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  );
  await waitFor(() => expect(client.isFetching()).toBe(0));
  return { channel, receipts, refetch: () => act(() => client.invalidateQueries()) };
};

afterEach(() => (AppState.currentState = 'active'));

test('a notice is shown once, though the server offers it until a receipt gets through', async () => {
  const { channel, receipts, refetch } = await openApp();
  await waitFor(() => expect(receipts).toHaveLength(1));
  await refetch();
  await waitFor(() => expect(receipts).toHaveLength(2));
  expect(receipts[0]).toEqual({ ids: ['notice'], device: await channel.register() });
  expect(channel.showLocal.mock.calls).toEqual([
    ['A vehicle document needs renewing', 'AB12 CDE: MOT expires in 20 days'],
  ]);
});

test('a notice waits while the app is in the background, and a message fired at the channel is shown', async () => {
  AppState.currentState = 'background';
  const { channel, receipts, refetch } = await openApp();
  await screen.findByText('MOT expires in 20 days');
  expect(receipts).toEqual([]);

  AppState.currentState = 'active';
  await refetch();
  await waitFor(() => expect(receipts).toHaveLength(1));
  channel.fire({ title: 'Title', body: 'Body' });
  expect(channel.showLocal).toHaveBeenLastCalledWith('Title', 'Body');
});

test('if registration fails, the warning still shows and the notice stays on the server', async () => {
  const { channel, receipts } = await openApp({ register: jest.fn().mockRejectedValue(new Error('No token')) });
  await waitFor(() => expect(channel.register).toHaveBeenCalled());
  expect(await screen.findByText('MOT expires in 20 days')).toBeOnTheScreen();
  expect(receipts).toEqual([]);
});

test('a notice is one of the phone’s own notifications, and is not confirmed if that fails', async () => {
  centre.failure = new Error('The notification service died');
  const { receipts, refetch } = await openApp({ showLocal: createPhoneChannel(jest.fn()).showLocal });
  await waitFor(() => expect(centre.failure).toBeNull());
  expect(receipts).toEqual([]);
  await refetch();
  await waitFor(() => expect(receipts).toHaveLength(1));
  expect(centre.showing()).toMatchObject([{ title: 'A vehicle document needs renewing' }]);
});

test('where notifications are refused, a notice shows in the app', async () => {
  centre.permission = 'refused';
  const showInApp = jest.fn();
  await createPhoneChannel(showInApp).showLocal('Title', 'Body');
  expect(showInApp).toHaveBeenCalledWith('Title', 'Body');
});
