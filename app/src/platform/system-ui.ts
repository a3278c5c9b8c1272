import * as Clipboard from 'expo-clipboard';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import * as StoreReview from 'expo-store-review';
import * as WebBrowser from 'expo-web-browser';
import { ResultAsync } from 'neverthrow';
import { Linking, Share } from 'react-native';

import type { MailError, Monitoring, SystemUi } from '../domain/services';

const KEEP_AWAKE_TAG = 'remote';

/**
 * The stores ration their in-app review dialog and may show nothing, so a tap opens the listing's
 * review page. An iOS build has no listing until IOS_APP_STORE_ID is set.
 */
async function requestReview(): Promise<void> {
  const reviewUrl = StoreReview.storeUrl();
  await (reviewUrl === null ? StoreReview.requestReview() : Linking.openURL(reviewUrl));
}

export function createSystemUi(reportError: Monitoring['reportError']): SystemUi {
  return {
    openBrowser: async (url) => {
      await WebBrowser.openBrowserAsync(url);
    },
    openAppSettings: () => Linking.openSettings(),
    // openURL rejects on both platforms when no installed app handles the scheme.
    openMailComposer: async (mailtoUrl) =>
      ResultAsync.fromPromise(Linking.openURL(mailtoUrl), (): MailError => ({
        kind: 'no-mail-app',
      })),
    requestReview,
    copyText: async (text) => {
      await Clipboard.setStringAsync(text);
    },
    shareText: async (text) => {
      await Share.share({ message: text });
    },
    // Both calls reject on Android while the app has no activity.
    keepScreenOn: () => {
      activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(reportError);
      return () => {
        deactivateKeepAwake(KEEP_AWAKE_TAG).catch(reportError);
      };
    },
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
