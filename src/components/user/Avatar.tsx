import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {PublicUser} from '../../services/generatedApi';
import {avatarColors} from '../../theme/colors';
import type {Theme} from '../../theme/theme';
import {hashText} from '../../utils/text';
import ApiImage from '../photo/ApiImage';
import AppText from '../shared/AppText';

const INITIAL_SCALE = 0.42;

interface AvatarProps {
  user: Pick<PublicUser, 'id' | 'displayName' | 'avatarUrl' | 'isDeleted'>;
  size?: keyof Theme['sizes']['avatar'];
}

/** Decorative: the user's name always appears beside it or labels its button. */
function Avatar({user, size = 'md'}: AvatarProps) {
  const {colors, sizes} = useTheme();
  const styles = useThemedStyles(createStyles);
  const diameter = sizes.avatar[size];
  const backgroundColor = user.isDeleted
    ? colors.outline
    : avatarColors[hashText(user.id) % avatarColors.length];
  const [initial = '?'] = Array.from(user.displayName.toUpperCase());

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {width: diameter, height: diameter, backgroundColor},
      ]}>
      <AppText
        variant="bodyStrong"
        color="onAvatar"
        allowFontScaling={false}
        style={{fontSize: diameter * INITIAL_SCALE, lineHeight: diameter}}>
        {initial}
      </AppText>
      {user.avatarUrl !== null && (
        <ApiImage
          path={user.avatarUrl}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const createStyles = ({radii}: Theme) =>
  StyleSheet.create({
    avatar: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.pill,
    },
  });

export default Avatar;
