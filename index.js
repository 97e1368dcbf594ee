import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import buildConfiguration from './buildConfiguration.json';
import {createNativeAdapters} from './src/platform/native/createNativeAdapters';

const adapters = createNativeAdapters(buildConfiguration);

function Root() {
  return <App adapters={adapters} />;
}

AppRegistry.registerComponent(appName, () => Root);
