import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {goProClosed} from '../store/pro/proRequired';
import {useAppDispatch} from './useAppDispatch';
import {useCurrentUser} from './useCurrentUser';
import {usePlatform} from './usePlatform';
import {useToast} from './useToast';

/** Closes Go Pro when a free user becomes Pro, and dispatches `goProClosed` however it closes. */
export function useCloseOnUpgrade(): void {
  const {t} = useTranslation('pro');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {haptics} = usePlatform();
  const {showToast} = useToast();
  const {isPro} = useCurrentUser();
  const wasFree = useRef(false);
  const hasUpgraded = useRef(false);

  useEffect(() => {
    if (!isPro) {
      wasFree.current = true;
    } else if (wasFree.current && isFocused && !hasUpgraded.current) {
      hasUpgraded.current = true;
      haptics.triggerFeedback('success');
      showToast({message: t('activated'), tone: 'success'});
      navigation.goBack();
    }
  }, [haptics, isFocused, isPro, navigation, showToast, t]);

  useEffect(
    () => () => {
      dispatch(goProClosed({hasUpgraded: hasUpgraded.current}));
    },
    [dispatch],
  );
}
