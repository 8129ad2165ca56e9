import {useTranslation} from 'react-i18next';
import DeletionEffects from '../../components/settings/DeletionEffects';
import DeletionForm from '../../components/settings/DeletionForm';
import ExportRows from '../../components/settings/ExportRows';
import SubscriptionWarning from '../../components/settings/SubscriptionWarning';
import Banner from '../../components/shared/Banner';
import Panel from '../../components/shared/Panel';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import ScreenScroll from '../../components/shared/ScreenScroll';
import SectionLabel from '../../components/shared/SectionLabel';

function DeleteAccountScreen() {
  const {t} = useTranslation('settings');

  return (
    <Screen>
      <ScreenHeader title={t('deleteAccount.title')} />
      <ScreenScroll hasBottomInset>
        <Banner tone="error" message={t('deleteAccount.warning')} />
        <SectionLabel label={t('deleteAccount.export')} />
        <Panel padding="none">
          <ExportRows />
        </Panel>
        <DeletionEffects group="removed" />
        <DeletionEffects group="kept" />
        <SubscriptionWarning />
        <DeletionForm />
      </ScreenScroll>
    </Screen>
  );
}

export default DeleteAccountScreen;
