import {useGetUnreadMessageCountQuery} from '../services/generatedApi';

export function useUnreadMessageCount(): number {
  return useGetUnreadMessageCountQuery().data?.unreadCount ?? 0;
}
