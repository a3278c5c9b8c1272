import { setStringAsync } from 'expo-clipboard';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { requestReview, storeUrl } from 'expo-store-review';
import { openBrowserAsync } from 'expo-web-browser';
import { err } from 'neverthrow';
import { Linking, Share } from 'react-native';

import { createSystemUi } from './system-ui';

jest.mock('expo-clipboard');
jest.mock('expo-keep-awake');
jest.mock('expo-store-review');
jest.mock('expo-web-browser');

const systemUi = createSystemUi(jest.fn());

beforeEach(() => {
  jest.clearAllMocks();
  Linking.openURL.mockResolvedValue(true);
  activateKeepAwakeAsync.mockResolvedValue();
  deactivateKeepAwake.mockResolvedValue();
});

test('opens a URL in the in-app browser', async () => {
  await systemUi.openBrowser('https://127.0.0.1/checkout');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://127.0.0.1/checkout');
});

test('succeeds when a mail app opens the link', async () => {
  const result = await systemUi.openMailComposer('mailto:feedback@example.com');

  expect(result.isOk()).toBe(true);
});

test('returns no-mail-app when no app opens the link', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

  const result = await systemUi.openMailComposer('mailto:feedback@example.com');

  expect(result).toEqual(err({ kind: 'no-mail-app' }));
});

test("opens the store listing's review page", async () => {
  storeUrl.mockReturnValue('https://127.0.0.1/listing');

  await systemUi.requestReview();

  expect(Linking.openURL).toHaveBeenCalledWith('https://127.0.0.1/listing');
});

test('requests the in-app review dialog when the build has no listing', async () => {
  storeUrl.mockReturnValue(null);

  await systemUi.requestReview();

  expect(requestReview).toHaveBeenCalledTimes(1);
});

test('copies text to the clipboard', async () => {
  await systemUi.copyText('7K2M-9QXD');

  expect(setStringAsync).toHaveBeenCalledWith('7K2M-9QXD');
});

test('opens the share sheet with the text', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await systemUi.shareText('7K2M-9QXD');

  expect(shareSpy).toHaveBeenCalledWith({ message: '7K2M-9QXD' });
});

test('releases the keep-awake tag that it activated', () => {
  const releaseScreen = systemUi.keepScreenOn();
  const [activatedTag] = activateKeepAwakeAsync.mock.lastCall;

  releaseScreen();

  expect(deactivateKeepAwake).toHaveBeenCalledWith(activatedTag);
});

test('reports a keep-awake failure', async () => {
  const error = new Error('The current activity is no longer available');
  activateKeepAwakeAsync.mockRejectedValue(error);

  const reportedError = await new Promise((resolve) => createSystemUi(resolve).keepScreenOn());

  expect(reportedError).toBe(error);
});
