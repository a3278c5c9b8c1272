import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

// Each root is imported on demand: one needs native modules, and the other needs the DOM.
const DevApp = lazy(() =>
  Platform.OS === 'web' ? import('./browser/browser-app') : import('./phone-app'),
);

registerRootComponent(DevApp);
