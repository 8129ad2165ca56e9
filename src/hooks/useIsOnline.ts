import {selectIsOnline} from '../store/connection/connectionSlice';
import {useAppSelector} from './useAppSelector';

/** False exactly while the offline banner shows. */
export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
