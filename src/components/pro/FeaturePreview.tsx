import {useNavigation} from '@react-navigation/native';
import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import ActionBar from '../shared/ActionBar';
import Button from '../shared/Button';
import Panel from '../shared/Panel';
import ScreenScroll from '../shared/ScreenScroll';
import BenefitRow from './BenefitRow';

interface FeaturePreviewProps {
  benefits: ComponentProps<typeof BenefitRow>[];
  actionLabel: string;
  /** The illustration above the benefits. */
  children: ReactNode;
}

/** Replaces the content of a Pro screen for a free user, and links to Go Pro. */
function FeaturePreview({
  benefits,
  actionLabel,
  children,
}: FeaturePreviewProps) {
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);

  return (
    <>
      <ScreenScroll>
        {children}
        <Panel style={styles.benefits}>
          {benefits.map(benefit => (
            <BenefitRow key={benefit.title} {...benefit} />
          ))}
        </Panel>
      </ScreenScroll>
      <ActionBar>
        <Button
          icon="crown"
          label={actionLabel}
          onPress={() => navigation.navigate('GoPro', {})}
        />
      </ActionBar>
    </>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({benefits: {gap: spacing.lg, padding: spacing.lg}});

export default FeaturePreview;
