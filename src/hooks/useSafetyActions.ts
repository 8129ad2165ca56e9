import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {MenuAction} from '../components/shared/ActionMenu';
import type {PublicUser} from '../services/generatedApi';
import {useBlockDialog} from './useBlockDialog';
import {useCurrentUser} from './useCurrentUser';

interface SafetyTarget {
  /** Undefined while it loads. */
  user: PublicUser | undefined;
  listingId?: string;
  tradeId?: string;
  /** Offers to unblock instead of to block. */
  isBlocked?: boolean;
  onBlocked?: () => void;
}

/**
 * The report and block entries of an `ActionMenu`; none for the signed-in user or
 * a deleted one. Pass `dialogProps` to a `ConfirmDialog` outside the menu.
 */
export function useSafetyActions({
  user,
  listingId,
  tradeId,
  isBlocked = false,
  onBlocked,
}: SafetyTarget) {
  const {t} = useTranslation('safety');
  const navigation = useNavigation();
  const currentUser = useCurrentUser();
  const {openDialog, dialogProps} = useBlockDialog(onBlocked);

  if (user === undefined || user.isDeleted || user.id === currentUser.id) {
    return {actions: [], openDialog, dialogProps};
  }
  const name = user.displayName;
  const actions: MenuAction[] = [
    {
      label:
        listingId === undefined
          ? t('report.action', {name})
          : t('report.listingAction'),
      icon: 'flag-outline',
      onPress: () =>
        navigation.navigate('Report', {
          targetUserId: user.id,
          listingId,
          tradeId,
        }),
    },
    isBlocked
      ? {
          label: t('unblock.namedAction', {name}),
          icon: 'account-check-outline',
          onPress: () => openDialog('unblock', user),
        }
      : {
          label: t('block.action', {name}),
          icon: 'account-cancel-outline',
          isDestructive: true,
          onPress: () => openDialog('block', user),
        },
  ];
  return {actions, openDialog, dialogProps};
}
