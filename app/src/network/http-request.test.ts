import { create as createHttpClient } from 'axios';

import { startHttpStub } from '../../../test/support/network/http-stub';
import { sendRequest } from './http-request';

test('starts the request before it returns', () => {
  const adapter = jest.fn().mockResolvedValue({ status: 200 });

  void sendRequest(createHttpClient({ adapter }), { url: '/' });

  expect(adapter).toHaveBeenCalledTimes(1);
});

test.each([200, 202, 204])('treats status %i as success', async (status) => {
  const { httpClient } = await startHttpStub(status, {});

  const result = await sendRequest(httpClient, { url: '/' });

  expect(result.isOk()).toBe(true);
});

test('does not follow a redirect', async () => {
  const { httpClient, receivedRequests } = await startHttpStub(307, {}, { Location: '/second' });

  await sendRequest(httpClient, { url: '/first' });

  expect(receivedRequests).toEqual(['GET /first']);
});

test('rethrows an error that is not a transport failure', async () => {
  const httpClient = createHttpClient({ adapter: () => Promise.reject(new TypeError('Defect')) });

  await expect(sendRequest(httpClient, { url: '/' })).rejects.toThrow('Defect');
});
