import { create as createHttpClient } from 'axios';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { parsePublicVariables } from './build-variables';
import { App } from './src/app';
import { createHttpPaymentService } from './src/network/http-payment-service';
import { createPhoneServices } from './src/phone-services';
import { openPhoneDatabase } from './src/platform/sqlite';

void SplashScreen.preventAutoHideAsync();

// Expo inlines a variable only where the source spells out `process.env.EXPO_PUBLIC_NAME`.
const variables = parsePublicVariables({
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
  EXPO_PUBLIC_FEEDBACK_EMAIL: process.env.EXPO_PUBLIC_FEEDBACK_EMAIL,
  EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN,
});

const paymentHttpClient = createHttpClient({ baseURL: variables.EXPO_PUBLIC_API_URL });

const services = createPhoneServices({
  paymentService: createHttpPaymentService(paymentHttpClient),
  feedbackEmail: variables.EXPO_PUBLIC_FEEDBACK_EMAIL,
  sentryDsn: variables.EXPO_PUBLIC_SENTRY_DSN,
});

registerRootComponent(() => createElement(App, { services, openDatabase: openPhoneDatabase }));
