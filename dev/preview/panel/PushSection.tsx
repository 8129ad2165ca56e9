import {useEffect, useState} from 'react';
import {pollPushes, type SentPush} from '../../standIns/pollPushes';
import {API_BASE_URL} from '../apiBaseUrl';
import {getPushToken, updateDeviceState} from '../deviceState';
import PanelSection from './PanelSection';
import {useDeviceState} from './useDeviceState';

const MAX_PUSH_COUNT = 5;

function deliverPush({target}: SentPush, wasTapped: boolean) {
  updateDeviceState({pendingPush: {target, wasTapped}});
}

/** Simulates the phone's notification center. Only the panel polls, so a phone without it sends no extra request. */
const PushSection = () => {
  const state = useDeviceState();
  const pushToken = getPushToken(state);
  const isSignedIn = state.token !== null;
  const [pushes, setPushes] = useState<SentPush[]>([]);

  useEffect(() => {
    if (!isSignedIn) {
      return;
    }
    const stopPolling = pollPushes(API_BASE_URL, pushToken, push => {
      setPushes(previous => [push, ...previous].slice(0, MAX_PUSH_COUNT));
      deliverPush(push, false);
    });
    return () => {
      stopPolling();
      setPushes([]);
    };
  }, [isSignedIn, pushToken]);

  return (
    <PanelSection title="Pushes">
      {pushes.map((push, index) => (
        <button key={index} onClick={() => deliverPush(push, true)}>
          <b>{push.title}</b> {push.body}
        </button>
      ))}
      <p>Pushes to this phone appear here. Click one to tap it.</p>
    </PanelSection>
  );
};

export default PushSection;
