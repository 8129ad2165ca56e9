import type {ReactNode} from 'react';
import {getErrorCode} from '../../services/apiError';
import {useGetTradeQuery, type Trade} from '../../services/generatedApi';
import ErrorState from '../shared/ErrorState';
import SkeletonList from '../shared/SkeletonList';

interface TradeLoaderProps {
  tradeId: string;
  /** Rendered above the loading and error states. */
  header?: ReactNode;
  children: (trade: Trade) => ReactNode;
}

/** Keeps rendering the last loaded trade when a refetch fails. */
function TradeLoader({tradeId, header, children}: TradeLoaderProps) {
  const {
    currentData: trade,
    error,
    isFetching,
    refetch,
  } = useGetTradeQuery({id: tradeId});
  if (trade) {
    return children(trade);
  }
  return (
    <>
      {header}
      {error === undefined || isFetching ? (
        <SkeletonList />
      ) : (
        <ErrorState code={getErrorCode(error)} onRetry={refetch} />
      )}
    </>
  );
}

export default TradeLoader;
