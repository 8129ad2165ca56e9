import type {Message} from '../../services/generatedApi';

/** Returns the union of both lists in ascending sequence order, without duplicates. */
export function mergeMessages(
  stored: Message[],
  incoming: Message[],
): Message[] {
  const messagesBySequence = new Map(
    [...incoming, ...stored].map(message => [message.sequence, message]),
  );
  return [...messagesBySequence.values()].sort(
    (first, second) => first.sequence - second.sequence,
  );
}

/** Returns the last sequence that sorted `messages` reach from `startSequence` without a gap. */
export function getLastContiguousSequence(
  messages: Message[],
  startSequence: number,
): number {
  return messages.reduce(
    (last, {sequence}) => (sequence === last + 1 ? sequence : last),
    startSequence,
  );
}
