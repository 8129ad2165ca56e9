import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {useImportText} from '../../hooks/useImportText';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Import, ImportDefaults} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import ActionBar from '../shared/ActionBar';
import AppText from '../shared/AppText';
import Banner from '../shared/Banner';
import Button from '../shared/Button';
import Panel from '../shared/Panel';
import ProgressBar from '../shared/ProgressBar';
import ScreenScroll from '../shared/ScreenScroll';
import DefaultsSection from './DefaultsSection';
import FoldersSection from './FoldersSection';
import StatusTotals from './StatusTotals';

interface ImportReviewProps {
  summary: Import;
  defaults: Required<ImportDefaults>;
  onDefaultsChange: (defaults: Required<ImportDefaults>) => void;
  onCommit: () => void;
  onUpgraded: () => void;
}

function ImportReview({
  summary,
  defaults,
  onDefaultsChange,
  onCommit,
  onUpgraded,
}: ImportReviewProps) {
  const {t} = useTranslation('importing');
  const styles = useThemedStyles(createStyles);
  const {formatDate, formatNumber} = useFormatters();
  const {describeSource, getCountOptions} = useImportText();
  const {matchedQuantity, totalQuantity, previouslyImportedAt} = summary;
  // A file can hold folders and no cards.
  const isEmpty = matchedQuantity === 0 && summary.folders.length === 0;

  return (
    <>
      <ScreenScroll>
        {previouslyImportedAt !== null && (
          <Banner
            message={t('preview.repeated', {
              date: formatDate(previouslyImportedAt),
            })}
          />
        )}
        <Panel style={styles.total}>
          <AppText variant="metadata" color="secondary" numberOfLines={2}>
            {describeSource(summary)}
          </AppText>
          <View>
            <AppText variant="total">{formatNumber(matchedQuantity)}</AppText>
            <AppText variant="secondary" color="secondary">
              {t('preview.ready', getCountOptions(totalQuantity))}
            </AppText>
          </View>
          <ProgressBar
            label={t('preview.recognized')}
            color="success"
            progress={matchedQuantity / Math.max(totalQuantity, 1)}
          />
        </Panel>
        <StatusTotals
          summary={summary}
          statuses={['matched', 'unconfirmed', 'unresolved', 'skipped']}
        />
        <DefaultsSection
          summary={summary}
          defaults={defaults}
          onChange={onDefaultsChange}
        />
        <FoldersSection folders={summary.folders} onUpgraded={onUpgraded} />
      </ScreenScroll>
      <ActionBar>
        <Button
          label={
            isEmpty
              ? t('preview.nothingToCommit')
              : t('preview.commit', getCountOptions(matchedQuantity))
          }
          isDisabled={isEmpty}
          onPress={onCommit}
        />
      </ActionBar>
    </>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({total: {gap: spacing.sm, padding: spacing.lg}});

export default ImportReview;
