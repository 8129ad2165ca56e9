// First, because uuid needs `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';
import {AppRegistry, DevSettings, NativeModules, Platform} from 'react-native';
import App from '../../App';
import {name as appName} from '../../app.json';
import {createNativeServices} from '../../src/native/createNativeServices';
import {BILLING_ANSWERS, createFakeBillingService} from '../standIns/billing';
import {fetchServerTime} from '../standIns/fetchServerTime';
import {createStandInSignIn} from '../standIns/platformSignIn';
import {pollPushes, type SentPush} from '../standIns/pollPushes';
import {createFakePushService} from '../standIns/push';

const DEV_SERVER_PORT = 8080;

// The dev server runs on the machine whose Metro served this bundle.
const metroUrl = new URL(NativeModules.SourceCode.getConstants().scriptURL);

const apiBaseUrl = `http://${metroUrl.hostname}:${DEV_SERVER_PORT}`;
const push = createFakePushService();
let latestPush: SentPush | undefined;

pollPushes(apiBaseUrl, push.token, sentPush => {
  latestPush = sentPush;
  push.deliverMessage({target: sentPush.target, wasTapped: false});
});

DevSettings.addMenuItem('Tap the latest push', () => {
  if (latestPush !== undefined) {
    push.deliverMessage({target: latestPush.target, wasTapped: true});
  }
});

const billing = createFakeBillingService({
  getTime: () => fetchServerTime(apiBaseUrl),
});

BILLING_ANSWERS.forEach(answer =>
  DevSettings.addMenuItem(`Store's answer: ${answer}`, () =>
    billing.setAnswer(answer),
  ),
);

const platformServices = {
  ...createNativeServices({
    apiBaseUrl,
    platformSignIn: createStandInSignIn(
      Platform.OS === 'ios' ? 'apple' : 'google',
    ),
    crashReporter: {reportError: error => console.error(error)},
  }),
  push,
  billing,
};

const Root = () => <App platformServices={platformServices} />;

AppRegistry.registerComponent(appName, () => Root);
