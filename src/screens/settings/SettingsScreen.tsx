import {useTranslation} from 'react-i18next';
import DataSettings from '../../components/settings/DataSettings';
import DeviceSettings from '../../components/settings/DeviceSettings';
import MarketSettings from '../../components/settings/MarketSettings';
import SignOutButton from '../../components/settings/SignOutButton';
import AppText from '../../components/shared/AppText';
import ListRow from '../../components/shared/ListRow';
import Panel from '../../components/shared/Panel';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import ScreenScroll from '../../components/shared/ScreenScroll';
import SectionLabel from '../../components/shared/SectionLabel';
import Avatar from '../../components/user/Avatar';
import ProBadge from '../../components/user/ProBadge';
import OverlapSwitchRow from '../../components/watchlist/OverlapSwitchRow';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useRenewalText} from '../../hooks/useRenewalText';
import type {RootScreenProps} from '../../navigation/routes';

function SettingsScreen({navigation}: RootScreenProps<'Settings'>) {
  const {t} = useTranslation(['settings', 'safety']);
  const user = useCurrentUser();
  const renewalText = useRenewalText();

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <ScreenScroll hasBottomInset>
        <SectionLabel label={t('sections.account')} />
        <Panel padding="none">
          <ListRow
            hasDivider
            leading={<Avatar user={user} size="md" />}
            title={user.displayName}
            titleBadge={user.isPro && <ProBadge />}
            subtitle={user.email}
          />
          <ListRow
            hasDivider
            icon="account-edit-outline"
            title={t('editProfile.title')}
            subtitle={t('editProfile.subtitle')}
            onPress={() => navigation.navigate('EditProfile')}
          />
          <ListRow
            hasDivider
            icon="bell-outline"
            title={t('notifications.title')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <ListRow
            icon="crown-outline"
            title={t('plan.title')}
            value={t(user.isPro ? 'plan.pro' : 'plan.free')}
            subtitle={renewalText}
            onPress={() => navigation.navigate('GoPro', {})}
          />
        </Panel>
        <SectionLabel label={t('sections.market')} />
        <MarketSettings />
        <SectionLabel label={t('safety:settingsSection')} />
        <Panel padding="none">
          <OverlapSwitchRow />
          <ListRow
            hasDivider
            icon="account-cancel-outline"
            title={t('safety:blocked.title')}
            onPress={() => navigation.navigate('BlockedUsers')}
          />
          <ListRow
            icon="flag-outline"
            title={t('safety:history.title')}
            onPress={() => navigation.navigate('ReportHistory')}
          />
        </Panel>
        <SectionLabel label={t('sections.data')} />
        <DataSettings onImport={() => navigation.navigate('Import')} />
        <SectionLabel label={t('sections.app')} />
        <DeviceSettings />
        <Panel padding="none">
          <ListRow
            icon="information-outline"
            title={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </Panel>
        <Panel padding="none">
          <SignOutButton />
        </Panel>
        <Panel padding="none">
          <ListRow
            isDestructive
            icon="delete-outline"
            title={t('deleteAccount.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Panel>
        <AppText variant="metadata" color="secondary" align="center">
          {t('disclaimer')}
        </AppText>
      </ScreenScroll>
    </Screen>
  );
}

export default SettingsScreen;
