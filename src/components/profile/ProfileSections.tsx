import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useFormatters} from '../../hooks/useFormatters';
import type {ProfileSection} from '../../hooks/useProfile';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import ListRow from '../shared/ListRow';
import Panel from '../shared/Panel';
import SectionLabel from '../shared/SectionLabel';
import SegmentedControl from '../shared/SegmentedControl';

interface ProfileSectionsProps {
  isOwnProfile: boolean;
  section: ProfileSection;
  onChange: (section: ProfileSection) => void;
}

/** Switches between a collector's lists. The own profile links to My listings instead. */
function ProfileSections({
  isOwnProfile,
  section,
  onChange,
}: ProfileSectionsProps) {
  const {t} = useTranslation(['profile', 'market']);
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const {usage} = useCurrentUser();
  const {formatNumber} = useFormatters();

  return (
    <View style={styles.container}>
      {isOwnProfile ? (
        <>
          <Panel padding="none">
            <ListRow
              icon="tag-multiple-outline"
              title={t('market:mine.title')}
              value={formatNumber(usage.listings)}
              onPress={() => navigation.navigate('MyListings')}
            />
          </Panel>
          <SectionLabel label={t('reviews.title')} />
        </>
      ) : (
        <SegmentedControl
          label={t('sections.label')}
          options={[
            {value: 'listings', label: t('sections.listings')},
            {value: 'reviews', label: t('sections.reviews')},
          ]}
          value={section}
          onChange={onChange}
        />
      )}
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    container: {
      gap: spacing.lg,
      padding: spacing.lg,
      paddingBottom: spacing.md,
    },
  });

export default ProfileSections;
