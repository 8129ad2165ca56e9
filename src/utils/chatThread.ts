import {isSameDay} from 'date-fns/isSameDay';
import type {Message} from '../services/generatedApi';
import type {OutgoingMessage} from '../store/chat/chatSlice';

export type ThreadRow = {key: string} & (
  | {type: 'day'; time: string}
  | {type: 'text' | 'event'; message: Message}
  | {type: 'outgoing'; message: OutgoingMessage}
);

/** Oldest first. A message keeps its key when it leaves the outbox. Days are in the device's time zone. */
export function buildThreadRows(
  messages: Message[],
  outbox: OutgoingMessage[],
): ThreadRow[] {
  const rows: ThreadRow[] = [];
  messages.forEach((message, index) => {
    const previous = messages[index - 1];
    if (!previous || !isSameDay(previous.createdAt, message.createdAt)) {
      rows.push({
        type: 'day',
        key: `day:${message.id}`,
        time: message.createdAt,
      });
    }
    rows.push({
      type: message.kind === 'text' ? 'text' : 'event',
      key: message.id,
      message,
    });
  });
  for (const message of outbox) {
    rows.push({type: 'outgoing', key: message.id, message});
  }
  return rows;
}
