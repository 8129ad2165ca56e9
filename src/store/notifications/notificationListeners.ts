import {isAnyOf} from '@reduxjs/toolkit';
import {generatedApi} from '../../services/generatedApi';
import {notificationReceived, socketReady} from '../connection/socketActions';
import {sessionEnded} from '../session/sessionActions';
import {selectSignedInUserId} from '../session/sessionSlice';
import {selectLanguage, settingsChanged} from '../settings/settingsSlice';
import type {AppStartListening} from '../types';

const {invalidateTags} = generatedApi.util;

/** Saves the device's token once per session and language. Each reconnection retries a failure. */
function registerPushTokenListeners(startListening: AppStartListening) {
  let registeredLanguage: string | null = null;

  startListening({
    actionCreator: sessionEnded,
    effect: () => {
      registeredLanguage = null;
    },
  });

  startListening({
    matcher: isAnyOf(socketReady, settingsChanged),
    effect: async (_action, {dispatch, getState, extra: {platform}}) => {
      const language = selectLanguage(getState());
      const userId = selectSignedInUserId(getState());
      if (userId === null || language === registeredLanguage) {
        return;
      }
      const token = await platform.push.registerDevice();
      // The session can end while the permission prompt is open.
      if (token === null || selectSignedInUserId(getState()) !== userId) {
        return;
      }
      const {error} = await dispatch(
        generatedApi.endpoints.savePushToken.initiate({
          pushRegistration: {token, language},
        }),
      );
      registeredLanguage = error === undefined ? language : null;
    },
  });
}

export function registerNotificationListeners(
  startListening: AppStartListening,
) {
  registerPushTokenListeners(startListening);

  startListening({
    matcher: isAnyOf(socketReady, notificationReceived),
    effect: (_action, {dispatch}) => {
      dispatch(invalidateTags(['Notifications']));
    },
  });

  startListening({
    actionCreator: notificationReceived,
    effect: ({payload}, {dispatch}) => {
      if (payload.kind === 'rating_received') {
        dispatch(invalidateTags(['Me', 'Profiles']));
      } else if (payload.kind === 'watch_alert') {
        dispatch(invalidateTags(['Watchlist', 'Explore']));
      }
    },
  });
}
