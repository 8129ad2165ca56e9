import {useTranslation} from 'react-i18next';
import AppText from '../../components/shared/AppText';
import Banner from '../../components/shared/Banner';
import Panel from '../../components/shared/Panel';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import ScreenScroll from '../../components/shared/ScreenScroll';
import SectionLabel from '../../components/shared/SectionLabel';
import SwitchRow from '../../components/shared/SwitchRow';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useIsPushUnavailable} from '../../hooks/useIsPushUnavailable';
import {useToast} from '../../hooks/useToast';
import {
  useUpdateMeMutation,
  type NotificationTopic,
} from '../../services/generatedApi';

const TOPICS = [
  {topic: 'trades', icon: 'swap-horizontal'},
  {topic: 'messages', icon: 'message-text-outline'},
  {topic: 'reminders', icon: 'clock-outline'},
  {topic: 'ratings', icon: 'star-outline'},
  {topic: 'watchlist', icon: 'eye-outline'},
] as const;

function NotificationSettingsScreen() {
  const {t} = useTranslation('settings');
  const {showToast} = useToast();
  const getErrorMessage = useErrorMessage();
  const user = useCurrentUser();
  const isPushUnavailable = useIsPushUnavailable();
  const [updateMe, {isLoading, originalArgs}] = useUpdateMeMutation();
  const pendingTopics = isLoading
    ? originalArgs?.userChanges.mutedTopics
    : undefined;
  const mutedTopics = pendingTopics ?? user.mutedTopics;

  async function saveTopic(topic: NotificationTopic, isEnabled: boolean) {
    const otherTopics = mutedTopics.filter(mutedTopic => mutedTopic !== topic);
    const {error} = await updateMe({
      userChanges: {
        mutedTopics: isEnabled ? otherTopics : [...otherTopics, topic],
      },
    });
    if (error !== undefined) {
      showToast({message: getErrorMessage(error), tone: 'error'});
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('notifications.title')} />
      <ScreenScroll hasBottomInset>
        {isPushUnavailable && (
          <Banner
            tone="warning"
            icon="bell-off-outline"
            message={t('notifications.pushUnavailable')}
          />
        )}
        <SectionLabel label={t('notifications.section')} />
        <Panel padding="none">
          {TOPICS.map(({topic, icon}, index) => (
            <SwitchRow
              key={topic}
              icon={icon}
              title={t(`notifications.topics.${topic}.title`)}
              subtitle={t(`notifications.topics.${topic}.subtitle`)}
              value={!mutedTopics.includes(topic)}
              isDisabled={isLoading}
              hasDivider={index < TOPICS.length - 1}
              onChange={isEnabled => saveTopic(topic, isEnabled)}
            />
          ))}
        </Panel>
        <AppText variant="metadata" color="secondary" align="center">
          {t('notifications.footer')}
        </AppText>
      </ScreenScroll>
    </Screen>
  );
}

export default NotificationSettingsScreen;
