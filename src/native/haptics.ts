import {trigger} from 'react-native-haptic-feedback';
import type {HapticsService} from '../types/platformServices';

const FEEDBACK_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

export const hapticsService: HapticsService = {
  triggerFeedback: type => trigger(FEEDBACK_TYPES[type]),
};
