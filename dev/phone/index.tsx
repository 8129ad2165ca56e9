// First, because uuid needs `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';
import {AppRegistry, NativeModules} from 'react-native';
import App from '../../App';
import {name as appName} from '../../app.json';
import {createNativeServices} from '../../src/native/createNativeServices';

const DEV_SERVER_PORT = 8080;

// The dev server runs on the machine whose Metro served this bundle.
const metroUrl = new URL(NativeModules.SourceCode.getConstants().scriptURL);

const platformServices = createNativeServices({
  apiBaseUrl: `http://${metroUrl.hostname}:${DEV_SERVER_PORT}`,
  crashReporter: {reportError: error => console.error(error)},
});

const Root = () => <App platformServices={platformServices} />;

AppRegistry.registerComponent(appName, () => Root);
