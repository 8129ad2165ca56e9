import {screen} from '@testing-library/react-native';
import ReportHistoryScreen from '../../../src/screens/safety/ReportHistoryScreen';
import {
  buildPage,
  buildPublicUser,
  getTimeFromNow,
} from '../../support/factories';
import {setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';

const api = setUpFakeApi();

test.each([
  ['open', 'En revisión'],
  ['upheld', 'Confirmada'],
  ['dismissed', 'Desestimada'],
])('a report in state %s reads "%s"', async (state, expected) => {
  const report = {
    id: 'report-1',
    targetUser: buildPublicUser(),
    reason: 'no_show',
    details: '',
    state,
    createdAt: getTimeFromNow(0),
  };
  api.respond('GET /reports', buildPage([report]));

  await renderScreen(ReportHistoryScreen, {api});

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
