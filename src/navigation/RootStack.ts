import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {RootStackParamList} from './routes';

export const RootStack = createNativeStackNavigator<RootStackParamList>();

/** For a screen whose header has a close button. */
export const SLIDE_UP_OPTIONS = {animation: 'slide_from_bottom'} as const;
