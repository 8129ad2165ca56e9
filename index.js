// First, because uuid needs `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import releaseJson from './release.json';
import {createNativeServices} from './src/native/createNativeServices';
import {createCrashReporter} from './src/native/crashReporter';
import {parseReleaseConfig} from './src/native/releaseConfig';

const {apiBaseUrl, sentryDsn} = parseReleaseConfig(releaseJson);
const platformServices = createNativeServices({
  apiBaseUrl,
  crashReporter: createCrashReporter(sentryDsn),
});

const Root = () => <App platformServices={platformServices} />;

AppRegistry.registerComponent(appName, () => Root);
