import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Platform, Text } from 'react-native';
import { externalDisplay } from './externalDisplay';

// Only the native module is replaced; the library's own JavaScript runs.
jest.mock('react-native-external-display/js/NativeRNExternalDisplayEvent', () => ({
  SCREEN_INFO: {},
  init() {},
  addListener() {},
  removeListeners() {},
}));

/** Android reports pixels, which the library divides by the phone's density. */
const SCALE = Platform.OS === 'android' ? Dimensions.get('window').scale : 1;
const TV = { 7: { id: 7, width: 960 * SCALE, height: 540 * SCALE } };

const connectTv = () => act(() => DeviceEventEmitter.emit('@RNExternalDisplay_screenDidConnect', TV));
const disconnectTv = () => act(() => DeviceEventEmitter.emit('@RNExternalDisplay_screenDidDisconnect', {}));
const queryBoard = () => screen.queryByText('960x540', { includeHiddenElements: true });
const getNativeView = () => screen.UNSAFE_getByType('RNExternalDisplay');

function renderHost() {
  const connectionStates = [];
  render(
    <externalDisplay.Host
      renderContent={({ width, height }) => <Text>{`${width}x${height}`}</Text>}
      onConnectionChange={(isConnected) => connectionStates.push(isConnected)}
    />,
  );
  return connectionStates;
}

afterEach(disconnectTv);

it('mounts an empty native view while there is no display, so that Android listens for one', () => {
  renderHost();

  expect(getNativeView().children).toEqual([]);
});

it('draws on a display that was connected before launch', () => {
  connectTv();

  renderHost();

  expect(queryBoard()).not.toBeNull();
});

it('draws on a display that connects later, selected by its key', () => {
  renderHost();

  connectTv();

  expect(getNativeView().props.screen).toBe('7');
  expect(queryBoard()).not.toBeNull();
});

it('removes the content when the display disconnects', () => {
  renderHost();
  connectTv();

  disconnectTv();

  expect(queryBoard()).toBeNull();
});

it('reports the connection state after mounting and on each change', () => {
  const connectionStates = renderHost();

  connectTv();
  disconnectTv();

  expect(connectionStates).toEqual([false, true, false]);
});

it('hides the display’s content from the phone’s screen reader', () => {
  renderHost();

  connectTv();

  expect(screen.queryByText('960x540')).toBeNull();
});
