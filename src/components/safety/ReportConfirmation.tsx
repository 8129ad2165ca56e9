import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ActionBar from '../shared/ActionBar';
import Banner from '../shared/Banner';
import Button from '../shared/Button';
import EmptyState from '../shared/EmptyState';
import ListRow from '../shared/ListRow';
import Panel from '../shared/Panel';
import ScreenScroll from '../shared/ScreenScroll';

interface ReportConfirmationProps {
  name: string;
  /** Null when the user did not ask to block. */
  blockResult: 'blocked' | 'failed' | null;
  onRetryBlock: () => Promise<void>;
}

function ReportConfirmation({
  name,
  blockResult,
  onRetryBlock,
}: ReportConfirmationProps) {
  const {t} = useTranslation(['safety', 'common']);
  const navigation = useNavigation();

  return (
    <>
      <ScreenScroll>
        <EmptyState
          icon="shield-check"
          tone="success"
          title={t('sent.title')}
          message={t('sent.message')}
        />
        {blockResult === 'blocked' && (
          <Banner tone="success" message={t('block.done', {name})} />
        )}
        {blockResult === 'failed' && (
          <Banner
            tone="error"
            message={t('sent.blockFailed', {name})}
            action={{label: t('common:actions.retry'), onPress: onRetryBlock}}
          />
        )}
        <Panel padding="none">
          <ListRow
            hasDivider
            icon="shield-search"
            title={t('sent.review')}
            subtitle={t('sent.reviewDetail')}
          />
          <ListRow
            hasDivider
            icon="lock-outline"
            title={t('sent.privacy')}
            subtitle={t('sent.privacyDetail', {name})}
          />
          <ListRow
            icon="flag-outline"
            title={t('sent.history')}
            subtitle={t('sent.historyDetail')}
            onPress={() => navigation.navigate('ReportHistory')}
          />
        </Panel>
      </ScreenScroll>
      <ActionBar>
        <Button
          label={t('common:actions.done')}
          onPress={() => navigation.goBack()}
        />
      </ActionBar>
    </>
  );
}

export default ReportConfirmation;
