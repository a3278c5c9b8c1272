import { NativeModules } from 'react-native';

/** Replaces NetInfo's native module. Import this file before the library. */
export const fakeNetInfoModule = {
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: jest.fn().mockResolvedValue({
    type: 'wifi',
    isConnected: true,
    details: { ipAddress: '127.0.0.1', subnet: '255.255.255.255' },
  }),
};

// jest-expo defines this module with a getter, so it cannot be assigned.
Object.defineProperty(NativeModules, 'RNCNetInfo', { value: fakeNetInfoModule });
