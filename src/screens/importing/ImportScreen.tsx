import {useTranslation} from 'react-i18next';
import FormatGuide from '../../components/importing/FormatGuide';
import ImportHeading from '../../components/importing/ImportHeading';
import ImportHistory from '../../components/importing/ImportHistory';
import SourcePanel from '../../components/importing/SourcePanel';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import ScreenScroll from '../../components/shared/ScreenScroll';

function ImportScreen() {
  const {t} = useTranslation('importing');

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <ScreenScroll hasBottomInset>
        <ImportHeading
          icon="tray-arrow-down"
          title={t('heading')}
          message={t('intro')}
        />
        <SourcePanel />
        <ImportHistory />
        <FormatGuide />
      </ScreenScroll>
    </Screen>
  );
}

export default ImportScreen;
