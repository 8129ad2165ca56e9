import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {selectUnsentEditCount} from '../../store/collection/selectors';
import {signOut} from '../../store/session/sessionThunks';
import Button from '../shared/Button';
import ConfirmDialog from '../shared/ConfirmDialog';

/** Asks first when collection edits have not reached the server. */
function SignOutButton() {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  const unsentEditCount = useAppSelector(selectUnsentEditCount);
  const [isConfirming, setIsConfirming] = useState(false);

  const confirmSignOut = () => dispatch(signOut());

  return (
    <>
      <Button
        variant="destructiveText"
        icon="logout"
        label={t('signOut.action')}
        onPress={
          unsentEditCount > 0 ? () => setIsConfirming(true) : confirmSignOut
        }
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={t('signOut.title')}
        message={t('signOut.message', {count: unsentEditCount})}
        confirmLabel={t('signOut.confirm')}
        onConfirm={confirmSignOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

export default SignOutButton;
