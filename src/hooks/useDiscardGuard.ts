import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ConfirmDialogProps} from '../components/shared/ConfirmDialog';

/**
 * Intercepts every way of leaving the route while `isDirty`. Pass `dialogProps`
 * to a `ConfirmDialog`, and call `allowLeaving` before navigating after a save.
 */
export function useDiscardGuard(isDirty: boolean) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, ({data}) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function allowLeaving() {
    isLeavingAllowed.current = true;
  }

  const dialogProps: ConfirmDialogProps = {
    isVisible: blockedAction !== null,
    title: t('discard.title'),
    message: t('discard.message'),
    confirmLabel: t('discard.confirm'),
    cancelLabel: t('discard.cancel'),
    isDestructive: true,
    onCancel: () => setBlockedAction(null),
    onConfirm: () => {
      setBlockedAction(null);
      if (blockedAction !== null) {
        navigation.dispatch(blockedAction);
      }
    },
  };

  return {dialogProps, allowLeaving};
}
