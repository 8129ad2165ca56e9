import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useToast} from '../../hooks/useToast';
import {useUpdateMeMutation} from '../../services/generatedApi';
import SwitchRow from '../shared/SwitchRow';

/** Shown to free users too, since a watchlist outlives a subscription. */
function OverlapSwitchRow() {
  const {t} = useTranslation('watchlist');
  const {showToast} = useToast();
  const getErrorMessage = useErrorMessage();
  const user = useCurrentUser();
  const [updateMe, {isLoading}] = useUpdateMeMutation();

  async function saveSetting(sharesWatchlistOverlap: boolean) {
    const {error} = await updateMe({userChanges: {sharesWatchlistOverlap}});
    if (error !== undefined) {
      showToast({message: getErrorMessage(error), tone: 'error'});
    }
  }

  return (
    <SwitchRow
      hasDivider
      icon="eye-outline"
      title={t('overlap.title')}
      subtitle={t('overlap.description')}
      value={user.sharesWatchlistOverlap}
      isDisabled={isLoading}
      onChange={saveSetting}
    />
  );
}

export default OverlapSwitchRow;
