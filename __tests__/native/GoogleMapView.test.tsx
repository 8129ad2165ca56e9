import {act, render, screen} from '@testing-library/react-native';
import GoogleMapView from '../../src/native/GoogleMapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
}));

const VIEWPORT = {lat: 40.4, lng: -3.7, radiusMeters: 1000};
const MARKER = {id: 'pin', lat: 40.4, lng: -3.7, label: '2', content: null};

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

function buildMap(marker) {
  return (
    <GoogleMapView
      viewport={VIEWPORT}
      onViewportChange={jest.fn()}
      markers={[marker]}
    />
  );
}

function renderDrawnMarker() {
  render(buildMap(MARKER));
  act(() => jest.runOnlyPendingTimers());
}

const isMarkerTracked = () =>
  screen.UNSAFE_getByType('Marker').props.tracksViewChanges;

test('a drawn marker stays untracked when the map renders again', () => {
  renderDrawnMarker();

  screen.rerender(buildMap({...MARKER}));

  expect(isMarkerTracked()).toBe(false);
});

test.each([{isSelected: true}, {label: '3'}])(
  'the change %j redraws a marker',
  change => {
    renderDrawnMarker();

    screen.rerender(buildMap({...MARKER, ...change}));

    expect(isMarkerTracked()).toBe(true);
  },
);
