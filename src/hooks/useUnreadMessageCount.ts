import {useListTradesQuery} from '../services/generatedApi';

/** Counts over the first page of trades, which holds the most recently changed. */
export function useUnreadMessageCount(): number {
  const {data} = useListTradesQuery({});
  return (data?.items ?? []).reduce(
    (total, trade) => total + trade.unreadCount,
    0,
  );
}
