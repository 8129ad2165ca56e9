import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import SectionLabel from '../shared/SectionLabel';

interface ImportSectionProps {
  label: string;
  children: ReactNode;
}

function ImportSection({label, children}: ImportSectionProps) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.section}>
      <SectionLabel label={label} />
      {children}
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({section: {gap: spacing.sm, paddingTop: spacing.sm}});

export default ImportSection;
