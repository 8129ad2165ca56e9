import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AvatarEditor} from '../../hooks/useAvatarEditor';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {PublicUser} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import Icon from '../shared/Icon';
import ProgressBar from '../shared/ProgressBar';
import Touchable from '../shared/Touchable';
import Avatar from '../user/Avatar';

interface AvatarButtonProps {
  user: PublicUser;
  editor: AvatarEditor;
}

/** The signed-in user's avatar, as a button that opens `AvatarMenu`. */
function AvatarButton({user, editor}: AvatarButtonProps) {
  const {t} = useTranslation('photos');
  const styles = useThemedStyles(createStyles);
  const {progress, isBusy, openMenu} = editor;

  return (
    <View>
      <Touchable
        aria-label={t('avatar.change')}
        disabled={isBusy}
        onPress={openMenu}>
        <Avatar user={user} size="xl" />
        <View style={styles.camera}>
          <Icon name="camera" size="sm" color="onAccent" />
        </View>
      </Touchable>
      {progress !== null && (
        <View style={styles.overlay}>
          <ProgressBar
            label={t('avatar.uploading')}
            progress={progress}
            color="onHero"
            trackColor="outline"
          />
        </View>
      )}
    </View>
  );
}

const createStyles = ({colors, radii, sizes, spacing}: Theme) =>
  StyleSheet.create({
    camera: {
      position: 'absolute',
      right: -spacing.xxs,
      bottom: -spacing.xxs,
      padding: spacing.xs + spacing.xxs,
      borderRadius: radii.pill,
      borderWidth: sizes.borderThick,
      borderColor: colors.heroEnd,
      backgroundColor: colors.accent,
    },
    overlay: {
      position: 'absolute',
      inset: 0,
      justifyContent: 'center',
      padding: spacing.lg,
      borderRadius: radii.pill,
      backgroundColor: colors.scrim,
    },
  });

export default AvatarButton;
