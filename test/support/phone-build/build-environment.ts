/** Valid values for the variables that a phone build requires. */
export const BUILD_ENVIRONMENT = {
  APP_IDENTIFIER: 'com.example.swiperemote',
  EXPO_PUBLIC_API_URL: 'https://127.0.0.1:9/api',
  EXPO_PUBLIC_FEEDBACK_EMAIL: 'feedback@example.com',
};
