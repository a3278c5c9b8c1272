import '../support/native-modules/fake-netinfo-module';
import '../support/native-modules/fake-sentry-module';

import { createPhoneServices } from '@swipe-remote/app/src/phone-services';
import axios from 'axios';

test('closes the connection of each key, so that OkHttp cannot resend it', async () => {
  const sendRequest = jest.fn().mockResolvedValue({ status: 200 });
  jest.replaceProperty(axios.defaults, 'adapter', [sendRequest]);
  const { ecpClient } = createPhoneServices({});

  await ecpClient.sendKeypress({ ip: '127.0.0.1', port: 9 }, 'Select');

  expect(sendRequest.mock.lastCall[0].headers.get('Connection')).toBe('close');
});
