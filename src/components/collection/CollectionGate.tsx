import type {ReactNode} from 'react';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {getErrorCode} from '../../services/apiError';
import {
  selectCollectionStatus,
  selectSyncError,
} from '../../store/collection/selectors';
import {syncCollection} from '../../store/collection/syncCollection';
import ErrorState from '../shared/ErrorState';
import SkeletonList from '../shared/SkeletonList';

interface CollectionGateProps {
  children: ReactNode;
}

/** Renders `children` once the collection has loaded, and the loading or error state until then. */
function CollectionGate({children}: CollectionGateProps) {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectCollectionStatus);
  const syncError = useAppSelector(selectSyncError);

  if (status === 'loading') {
    return <SkeletonList rowCount={4} />;
  }
  if (status === 'error') {
    return (
      <ErrorState
        code={getErrorCode(syncError)}
        onRetry={() => dispatch(syncCollection())}
      />
    );
  }
  return children;
}

export default CollectionGate;
