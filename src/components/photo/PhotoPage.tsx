import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import {getPhotoPath} from '../../utils/photos';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import ApiImage from './ApiImage';

const MAX_ZOOM_SCALE = 4;

interface PhotoPageProps {
  photoKey: string;
  /** Starts at 1. */
  number: number;
  width: number;
}

/** Pinching zooms the photo on iOS; Android's `ScrollView` has no zoom. */
function PhotoPage({photoKey, number, width}: PhotoPageProps) {
  const {t} = useTranslation(['photos', 'common']);
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );

  return (
    <View style={[styles.page, {width}]}>
      {status === 'loading' && (
        <ActivityIndicator aria-hidden color={colors.onHero} />
      )}
      {status === 'failed' ? (
        <>
          <AppText color="onHero">{t('gallery.failed')}</AppText>
          <Button
            label={t('common:actions.retry')}
            onPress={() => setStatus('loading')}
          />
        </>
      ) : (
        <ScrollView
          testID="photo-zoom"
          maximumZoomScale={MAX_ZOOM_SCALE}
          centerContent
          alwaysBounceVertical={false}
          showsHorizontalScrollIndicator={false}
          showsVerticalScrollIndicator={false}
          style={StyleSheet.absoluteFill}
          contentContainerStyle={styles.fill}>
          <View
            accessible
            tabIndex={0}
            role="img"
            aria-label={t('gallery.photo', {number})}
            style={styles.fill}>
            <ApiImage
              path={getPhotoPath(photoKey)}
              resizeMode="contain"
              style={StyleSheet.absoluteFill}
              onLoad={() => setStatus('loaded')}
              onError={() => setStatus('failed')}
            />
          </View>
        </ScrollView>
      )}
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    fill: {flex: 1},
    page: {
      height: '100%',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.md,
    },
  });

export default PhotoPage;
