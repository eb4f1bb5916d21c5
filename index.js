import notifee from '@notifee/react-native';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createNativeAdapters } from './src/native/createNativeAdapters';

const adapters = createNativeAdapters();

function Root() {
  return <App adapters={adapters} />;
}

// Notifee requires a handler. A reminder needs no background work.
notifee.onBackgroundEvent(async () => {});

AppRegistry.registerComponent(appName, () => Root);
