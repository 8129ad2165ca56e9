import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import {getPhotoPath} from '../../utils/photos';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import ApiImage from './ApiImage';

interface PhotoPageProps {
  photoKey: string;
  width: number;
}

function PhotoPage({photoKey, width}: PhotoPageProps) {
  const {t} = useTranslation(['photos', 'common']);
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );

  return (
    <View style={[styles.page, {width}]}>
      {status === 'loading' && <ActivityIndicator color={colors.onHero} />}
      {status === 'failed' ? (
        <>
          <AppText color="onHero">{t('gallery.failed')}</AppText>
          <Button
            label={t('common:actions.retry')}
            onPress={() => setStatus('loading')}
          />
        </>
      ) : (
        <ApiImage
          path={getPhotoPath(photoKey)}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
        />
      )}
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    page: {
      height: '100%',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.md,
    },
  });

export default PhotoPage;
