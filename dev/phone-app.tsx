import { App } from '@swipe-remote/app/src/app';
import { createPhoneServices } from '@swipe-remote/app/src/phone-services';
import { openPhoneDatabase } from '@swipe-remote/app/src/platform/sqlite';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { createDevPaymentService, DEV_FEEDBACK_EMAIL } from './dev-configuration';

const hostUri = Constants.expoConfig?.hostUri;
if (!hostUri) throw new Error('expoConfig.hostUri is undefined; load this app from `npm run dev`');

const services = createPhoneServices({
  paymentService: createDevPaymentService(`http://${hostUri}`),
  feedbackEmail: DEV_FEEDBACK_EMAIL,
  sentryDsn: undefined,
});

export default function PhoneApp(): ReactElement {
  return <App services={services} openDatabase={openPhoneDatabase} />;
}
