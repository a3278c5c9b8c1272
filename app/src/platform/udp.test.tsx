import { fakeUdpModule } from '../../../test/support/native-modules/fake-udp-module';

import { err, ok } from 'neverthrow';
import { DeviceEventEmitter } from 'react-native';

import { openUdpSocket } from './udp';

const PAYLOAD = Uint8Array.of(0xff, 0x00, 0x80);
const DESTINATION = { ip: '127.0.0.1', port: 1900 };

async function openTestSocket(onMessage?) {
  const socket = (await openUdpSocket(onMessage))._unsafeUnwrap();
  const [socketId] = fakeUdpModule.createSocket.mock.lastCall;
  return { socket, socketId };
}

function failNextCall(nativeMethod, nativeError = 'Operation not permitted') {
  nativeMethod.mockImplementationOnce((...callArguments) => callArguments.at(-1)(nativeError));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  // The library logs each bind and close in development.
  jest.spyOn(console, 'log').mockImplementation();
});

test('binds an ephemeral port on every interface', async () => {
  const { socketId } = await openTestSocket();

  expect(fakeUdpModule.bind.mock.lastCall.slice(0, 3)).toEqual([socketId, 0, '0.0.0.0']);
});

test('enables broadcast', async () => {
  const { socketId } = await openTestSocket();

  expect(fakeUdpModule.setBroadcast).toHaveBeenCalledWith(socketId, true, expect.any(Function));
});

test('returns bind-failed when the bind fails', async () => {
  failNextCall(fakeUdpModule.bind);

  expect(await openUdpSocket()).toEqual(err({ kind: 'bind-failed' }));
});

test('closes the native socket when the bind fails', async () => {
  failNextCall(fakeUdpModule.bind);

  await openUdpSocket();

  expect(fakeUdpModule.close).toHaveBeenCalledTimes(1);
});

test('sends the whole payload to the destination', async () => {
  const { socket } = await openTestSocket();

  await socket.send(PAYLOAD, DESTINATION);

  expect(fakeUdpModule.send.mock.lastCall.slice(1, 4)).toEqual(['/wCA', 1900, '127.0.0.1']);
});

test('still sends when broadcast cannot be enabled', async () => {
  failNextCall(fakeUdpModule.setBroadcast);
  const { socket } = await openTestSocket();

  expect(await socket.send(PAYLOAD, DESTINATION)).toEqual(ok());
});

test.each([
  ['an iOS error string', 'No route to host'],
  ['an Android error map', { key: 'sendError', message: 'ENETUNREACH' }],
])('returns send-failed for %s', async (_description, nativeError) => {
  const { socket } = await openTestSocket();
  failNextCall(fakeUdpModule.send, nativeError);

  expect(await socket.send(PAYLOAD, DESTINATION)).toEqual(err({ kind: 'send-failed' }));
});

test('returns send-failed when the native callback does not run within 500 ms', async () => {
  const { socket } = await openTestSocket();
  fakeUdpModule.send.mockReturnValueOnce(undefined);

  const sendPromise = socket.send(PAYLOAD, DESTINATION);
  jest.advanceTimersByTime(500);

  expect(await sendPromise).toEqual(err({ kind: 'send-failed' }));
});

test('delivers a datagram as text with its sender', async () => {
  const onMessage = jest.fn();
  const { socketId } = await openTestSocket(onMessage);

  DeviceEventEmitter.emit(`udp-${socketId}-data`, { data: btoa('200 OK'), address: '127.0.0.2' });

  expect(onMessage).toHaveBeenCalledWith({ text: '200 OK', senderIp: '127.0.0.2' });
});

test('closes the native socket', async () => {
  const { socket, socketId } = await openTestSocket();

  socket.close();

  expect(fakeUdpModule.close).toHaveBeenCalledWith(socketId, expect.any(Function));
});

test('does not throw when the native close fails', async () => {
  const { socket } = await openTestSocket();
  failNextCall(fakeUdpModule.close);

  expect(() => socket.close()).not.toThrow();
});
