import {useTranslation} from 'react-i18next';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import {useGetAboutQuery} from '../../services/generatedApi';
import Banner from '../shared/Banner';
import ListRow from '../shared/ListRow';
import Panel from '../shared/Panel';
import SkeletonList from '../shared/SkeletonList';
import LinkRow from './LinkRow';

function SupportContact() {
  const {t} = useTranslation(['settings', 'common']);
  const getErrorMessage = useErrorMessage();
  const openUrl = useOpenUrl();
  const {data, error, isFetching, refetch} = useGetAboutQuery();

  if (data === undefined) {
    return error === undefined || isFetching ? (
      <SkeletonList rowCount={2} />
    ) : (
      <Banner
        tone="error"
        message={getErrorMessage(error)}
        action={{label: t('common:actions.retry'), onPress: refetch}}
      />
    );
  }

  return (
    <Panel padding="none">
      <LinkRow
        hasDivider
        icon="email-outline"
        title={t('about.support')}
        subtitle={data.supportEmail}
        onPress={() => openUrl(`mailto:${data.supportEmail}`)}
      />
      <ListRow
        icon="domain"
        title={t('about.operator')}
        subtitle={data.operatorName}
      />
    </Panel>
  );
}

export default SupportContact;
