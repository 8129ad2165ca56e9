import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useCardText} from '../../hooks/useCardText';
import type {RequestErrorCode} from '../../services/apiError';
import type {PublishReport} from '../../store/listings/publishCards';
import AppText from '../shared/AppText';
import Banner from '../shared/Banner';
import SectionLabel from '../shared/SectionLabel';

const MAX_NAME_COUNT = 3;

interface PublishSummaryProps {
  report: PublishReport;
}

/** Skipped cards are grouped by reason, so the report stays short for any batch. */
function PublishSummary({report}: PublishSummaryProps) {
  const {publishedCount, skippedCards, remainingItems, stopCode} = report;
  const {t} = useTranslation(['market', 'errors']);
  const cardText = useCardText();
  const skipCodes = [...new Set(skippedCards.map(({code}) => code))];

  function describeSkippedCards(skipCode: RequestErrorCode) {
    const cards = skippedCards.filter(({code}) => code === skipCode);
    const names = cards
      .slice(0, MAX_NAME_COUNT)
      .map(({item}) => cardText.getCardName(item.card))
      .join(', ');
    const count = cards.length - MAX_NAME_COUNT;
    return count > 0 ? t('batch.otherCards', {names, count}) : names;
  }

  return (
    <>
      <Banner
        tone={publishedCount > 0 ? 'success' : 'neutral'}
        icon={publishedCount > 0 ? 'check-circle' : 'information'}
        message={t('batch.published', {count: publishedCount})}
      />
      {remainingItems.length > 0 && (
        <Banner
          tone="warning"
          message={[
            stopCode && t(`errors:${stopCode}`),
            t('batch.remaining', {count: remainingItems.length}),
          ]
            .filter(Boolean)
            .join(' ')}
        />
      )}
      {skippedCards.length > 0 && (
        <SectionLabel
          label={t('batch.skipped', {count: skippedCards.length})}
        />
      )}
      {skipCodes.map(code => (
        <View key={code}>
          <AppText variant="rowTitle">{describeSkippedCards(code)}</AppText>
          <AppText variant="secondary" color="secondary">
            {t(`errors:${code}`)}
          </AppText>
        </View>
      ))}
    </>
  );
}

export default PublishSummary;
