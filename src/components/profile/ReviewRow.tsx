import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Rating} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import AppText from '../shared/AppText';
import Icon from '../shared/Icon';
import Panel from '../shared/Panel';
import Avatar from '../user/Avatar';
import UserName from '../user/UserName';

const STAR_VALUES = [1, 2, 3, 4, 5];
const DELETED_USER = {
  id: '',
  displayName: '',
  avatarUrl: null,
  isPro: false,
  isDeleted: true,
};

interface ReviewRowProps {
  rating: Rating;
  onRaterPress: (userId: string) => void;
}

function ReviewRow({rating, onRaterPress}: ReviewRowProps) {
  const {rater, stars, comment, createdAt} = rating;
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const styles = useThemedStyles(createStyles);

  return (
    <Panel
      style={styles.panel}
      onPress={rater ? () => onRaterPress(rater.id) : undefined}>
      <View style={styles.header}>
        <Avatar user={rater ?? DELETED_USER} size="md" />
        <View style={styles.author}>
          <UserName user={rater ?? DELETED_USER} />
          <AppText variant="metadata" color="secondary">
            {formatDate(createdAt)}
          </AppText>
        </View>
        <View
          accessible
          role="img"
          aria-label={t('user.rating', {average: stars})}
          style={styles.stars}>
          {STAR_VALUES.map(value => (
            <Icon
              key={value}
              name={value <= stars ? 'star' : 'star-outline'}
              size="sm"
              color="star"
            />
          ))}
        </View>
      </View>
      {comment ? <AppText variant="secondary">{comment}</AppText> : null}
    </Panel>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    panel: {
      gap: spacing.sm,
      marginHorizontal: spacing.lg,
      marginBottom: spacing.sm,
    },
    header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    author: {flex: 1},
    stars: {flexDirection: 'row'},
  });

export default memo(ReviewRow);
