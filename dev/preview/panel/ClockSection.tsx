import {useEffect} from 'react';
import PanelSection from './PanelSection';
import {useDevRequest} from './useDevRequest';

const CLOCK_STEPS = [
  {label: '+15 min', seconds: 15 * 60},
  {label: '+1 h', seconds: 60 * 60},
  {label: '+1 day', seconds: 24 * 60 * 60},
];

interface ServerClock {
  now: string;
  offsetSeconds: number;
}

const ClockSection = () => {
  const {result, error, sendRequest} = useDevRequest<ServerClock>();

  useEffect(() => {
    sendRequest('/dev/clock');
  }, [sendRequest]);

  const setOffset = (offsetSeconds: number) =>
    sendRequest('/dev/clock', {offsetSeconds});

  // Another tab may have moved the clock since this one read it.
  const advanceClock = async (seconds: number) => {
    const clock = await sendRequest('/dev/clock');
    if (clock) {
      await setOffset(clock.offsetSeconds + seconds);
    }
  };

  return (
    <PanelSection title="Server clock" error={error}>
      {result && (
        <p>
          {new Date(result.now).toLocaleString()} (offset{' '}
          {Math.round(result.offsetSeconds / 60)} min)
        </p>
      )}
      <div className="row">
        {CLOCK_STEPS.map(({label, seconds}) => (
          <button key={label} onClick={() => advanceClock(seconds)}>
            {label}
          </button>
        ))}
        <button onClick={() => setOffset(0)}>Reset</button>
      </div>
    </PanelSection>
  );
};

export default ClockSection;
