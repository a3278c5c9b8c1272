import { NativeModules } from 'react-native';

/** Replaces react-native-udp's native module. Import this file before the library. */
export const fakeUdpModule = {
  createSocket: jest.fn(),
  bind: jest.fn((_socketId, port, address, _options, callback) => {
    callback(null, { address, port });
  }),
  setBroadcast: jest.fn((_socketId, _isEnabled, callback) => callback()),
  send: jest.fn((_socketId, _base64Payload, _port, _ip, callback) => callback()),
  close: jest.fn((_socketId, callback) => callback()),
};

NativeModules.UdpSockets = fakeUdpModule;
