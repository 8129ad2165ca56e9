import type {NavigationContainerRef} from '@react-navigation/native';
import {addListener} from '@reduxjs/toolkit';
import {useEffect, useState} from 'react';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useOpenNotification} from '../../hooks/useOpenNotification';
import {usePlatform} from '../../hooks/usePlatform';
import type {RootStackParamList} from '../../navigation/routes';
import {generatedApi, type Notification} from '../../services/generatedApi';
import {notificationReceived} from '../../store/connection/socketActions';
import {selectCurrentUser} from '../../store/session/sessionSlice';
import {durations} from '../../theme/metrics';
import {getNotificationTopic} from '../../utils/notificationTopics';
import NotificationNotice from './NotificationNotice';

type NavigationRef = NavigationContainerRef<RootStackParamList>;

interface NotificationHostProps {
  navigationRef: NavigationRef;
}

/** True in the inbox and on the screens of the notification's trade. */
function isShownByCurrentScreen(
  navigationRef: NavigationRef,
  {tradeId}: Notification,
): boolean {
  const route = navigationRef.getCurrentRoute();
  if (route?.name === 'TradeRoom' || route?.name === 'TradeCompleted') {
    const {params = {}} = route;
    return 'tradeId' in params && params.tradeId === tradeId;
  }
  return route?.name === 'Inbox';
}

/** Shows live notifications and opens tapped pushes. Mount it once the signed-in navigator is ready. */
function NotificationHost({navigationRef}: NotificationHostProps) {
  const dispatch = useAppDispatch();
  const {push} = usePlatform();
  const openNotification = useOpenNotification();
  const mutedTopics = useAppSelector(selectCurrentUser)?.mutedTopics;
  const [notice, setNotice] = useState<Notification | null>(null);

  useEffect(
    () =>
      push.onMessage(({target, wasTapped}) => {
        dispatch(generatedApi.util.invalidateTags(['Notifications']));
        if (wasTapped) {
          openNotification(target);
        }
      }),
    [push, dispatch, openNotification],
  );

  useEffect(
    () =>
      dispatch(
        addListener({
          actionCreator: notificationReceived,
          effect: ({payload}) => {
            const isMuted = mutedTopics?.includes(
              getNotificationTopic(payload.kind),
            );
            if (!isMuted && !isShownByCurrentScreen(navigationRef, payload)) {
              setNotice(payload);
            }
          },
        }),
      ),
    [dispatch, navigationRef, mutedTopics],
  );

  useEffect(() => {
    if (notice === null) {
      return;
    }
    const timer = setTimeout(() => setNotice(null), durations.toastWithAction);
    const unsubscribe = navigationRef.addListener('state', () => {
      if (isShownByCurrentScreen(navigationRef, notice)) {
        setNotice(null);
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [notice, navigationRef]);

  return (
    notice && (
      <NotificationNotice
        notification={notice}
        onPress={() => {
          setNotice(null);
          openNotification(notice);
        }}
        onDismiss={() => setNotice(null)}
      />
    )
  );
}

export default NotificationHost;
