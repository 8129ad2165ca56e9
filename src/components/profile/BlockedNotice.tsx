import {useTranslation} from 'react-i18next';
import {useUserName} from '../../hooks/useUserName';
import type {PublicUser} from '../../services/generatedApi';
import EmptyState from '../shared/EmptyState';

interface BlockedNoticeProps {
  user: PublicUser;
  onUnblock: () => void;
}

function BlockedNotice({user, onUnblock}: BlockedNoticeProps) {
  const {t} = useTranslation('safety');
  const name = useUserName()(user);

  return (
    <EmptyState
      icon="account-cancel-outline"
      tone="neutral"
      title={t('block.done', {name})}
      message={t('blocked.profileMessage')}
      action={{label: t('unblock.action'), onPress: onUnblock}}
    />
  );
}

export default BlockedNotice;
