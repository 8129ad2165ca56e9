import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useFormatters} from '../../hooks/useFormatters';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Rating} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import AppText from '../shared/AppText';
import Icon from '../shared/Icon';
import IconButton from '../shared/IconButton';
import Panel from '../shared/Panel';
import Touchable from '../shared/Touchable';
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
  const {t} = useTranslation(['common', 'safety']);
  const navigation = useNavigation();
  const currentUser = useCurrentUser();
  const {formatDate} = useFormatters();
  const styles = useThemedStyles(createStyles);

  return (
    <Panel style={styles.panel}>
      <View style={styles.row}>
        <Touchable
          disabled={rater === null}
          onPress={() => rater && onRaterPress(rater.id)}
          style={styles.header}>
          <Avatar user={rater ?? DELETED_USER} size="md" />
          <View style={styles.text}>
            <UserName user={rater ?? DELETED_USER} />
            <View style={styles.details}>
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
              <AppText variant="metadata" color="secondary">
                {formatDate(createdAt)}
              </AppText>
            </View>
          </View>
        </Touchable>
        {rater !== null && rater.id !== currentUser.id && (
          <IconButton
            icon="flag-outline"
            iconSize="md"
            color="secondary"
            label={t('safety:report.ratingAction', {name: rater.displayName})}
            onPress={() =>
              navigation.navigate('Report', {
                targetUserId: rater.id,
                ratingId: rating.id,
              })
            }
          />
        )}
      </View>
      {comment ? <AppText variant="secondary">{comment}</AppText> : null}
    </Panel>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    panel: {gap: spacing.sm},
    row: {flexDirection: 'row', alignItems: 'center'},
    details: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
    },
    header: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
    },
    text: {flex: 1},
    stars: {flexDirection: 'row'},
  });

export default memo(ReviewRow);
