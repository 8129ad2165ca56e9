import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ProfileError from '../../components/profile/ProfileError';
import ReportConfirmation from '../../components/safety/ReportConfirmation';
import ReportForm from '../../components/safety/ReportForm';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import SkeletonList from '../../components/shared/SkeletonList';
import {useUserName} from '../../hooks/useUserName';
import type {RootScreenProps} from '../../navigation/routes';
import {getErrorCode} from '../../services/apiError';
import {
  useBlockUserMutation,
  useGetUserQuery,
} from '../../services/generatedApi';

function ReportScreen({route}: RootScreenProps<'Report'>) {
  const target = route.params;
  const {t} = useTranslation('safety');
  const getUserName = useUserName();
  const {
    data: user,
    error,
    isFetching,
    refetch,
  } = useGetUserQuery({id: target.targetUserId});
  const [blockUser] = useBlockUserMutation();
  const [isSent, setIsSent] = useState(false);
  const [blockResult, setBlockResult] = useState<'blocked' | 'failed' | null>(
    null,
  );

  async function blockTarget() {
    const result = await blockUser({id: target.targetUserId});
    setBlockResult(result.error === undefined ? 'blocked' : 'failed');
  }

  // The block comes second, because it hides the content that the report names.
  async function finishReport(shouldBlock: boolean) {
    if (shouldBlock) {
      await blockTarget();
    }
    setIsSent(true);
  }

  function renderContent() {
    if (user === undefined) {
      return error === undefined || isFetching ? (
        <SkeletonList />
      ) : (
        <ProfileError code={getErrorCode(error)} onRetry={refetch} />
      );
    }
    return isSent ? (
      <ReportConfirmation
        name={getUserName(user)}
        blockResult={blockResult}
        onRetryBlock={blockTarget}
      />
    ) : (
      <ReportForm user={user} target={target} onSent={finishReport} />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('report.title')} leading="close" />
      {renderContent()}
    </Screen>
  );
}

export default ReportScreen;
