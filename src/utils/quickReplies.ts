import type {TradeState} from '../services/generatedApi';
import type {CheckInWindow} from './checkInStatus';
import {isAwaitingMeetup, isNegotiating} from './tradeRules';

export type QuickReply =
  | 'hello'
  | 'condition'
  | 'otherTime'
  | 'confirm'
  | 'arrived'
  | 'late'
  | 'onMyWay'
  | 'thanks';

const MEETUP_REPLIES: Record<CheckInWindow, QuickReply[]> = {
  early: ['confirm'],
  open: ['arrived', 'late', 'onMyWay'],
  late: [],
};

export function getQuickReplies(
  state: TradeState,
  timeWindow: CheckInWindow,
): QuickReply[] {
  if (isNegotiating(state)) {
    return ['hello', 'condition', 'otherTime'];
  }
  if (isAwaitingMeetup(state)) {
    return MEETUP_REPLIES[timeWindow];
  }
  return state === 'completed' ? ['thanks'] : [];
}
