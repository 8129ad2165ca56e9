import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {addListener} from '@reduxjs/toolkit';
import {useEffect, useMemo, useState} from 'react';
import NotificationHost from '../components/notifications/NotificationHost';
import {useAppDispatch} from '../hooks/useAppDispatch';
import {useAppSelector} from '../hooks/useAppSelector';
import {useProExpiry} from '../hooks/useProExpiry';
import {useTheme} from '../hooks/useTheme';
import {proRequired} from '../store/pro/proRequired';
import {selectSessionStatus} from '../store/session/sessionSlice';
import {createNavigationTheme} from './navigationTheme';
import RootStackNavigator from './RootStackNavigator';
import type {RootStackParamList} from './routes';

function RootNavigator() {
  const dispatch = useAppDispatch();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const status = useAppSelector(selectSessionStatus);
  const [isReady, setIsReady] = useState(false);
  useProExpiry();

  useEffect(
    () =>
      dispatch(
        addListener({
          actionCreator: proRequired,
          effect: ({payload}) => navigationRef.navigate('GoPro', payload),
        }),
      ),
    [dispatch, navigationRef],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}>
      <RootStackNavigator />
      {isReady && status === 'signedIn' && (
        <NotificationHost navigationRef={navigationRef} />
      )}
    </NavigationContainer>
  );
}

export default RootNavigator;
