// First, because uuid needs `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';
import {AppRegistry, Platform} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import releaseJson from './release.json';
import {appleSignInService} from './src/native/appleSignIn';
import {createNativeServices} from './src/native/createNativeServices';
import {createCrashReporter} from './src/native/crashReporter';
import {createGoogleSignInService} from './src/native/googleSignIn';
import {parseReleaseConfig} from './src/native/releaseConfig';

const {apiBaseUrl, sentryDsn, googleWebClientId} =
  parseReleaseConfig(releaseJson);
const platformServices = createNativeServices({
  apiBaseUrl,
  platformSignIn:
    Platform.OS === 'ios'
      ? appleSignInService
      : createGoogleSignInService(googleWebClientId),
  crashReporter: createCrashReporter(sentryDsn),
});

const Root = () => <App platformServices={platformServices} />;

AppRegistry.registerComponent(appName, () => Root);
