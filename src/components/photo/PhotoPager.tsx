import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import AppText from '../shared/AppText';
import IconButton from '../shared/IconButton';
import PhotoPage from './PhotoPage';

const SCROLL_THROTTLE_MS = 16;

interface PhotoPagerProps {
  photoKeys: string[];
  initialIndex: number;
}

/** Pages through photos as wide as the window. The arrows are an alternative to swiping. */
function PhotoPager({photoKeys, initialIndex}: PhotoPagerProps) {
  const {t} = useTranslation('photos');
  const styles = useThemedStyles(createStyles);
  const {width} = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const [index, setIndex] = useState(initialIndex);

  function showPage(pageIndex: number, animated = true) {
    scrollRef.current?.scrollTo({x: pageIndex * width, animated});
  }

  return (
    <>
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onContentSizeChange={() => showPage(index, false)}
        onScroll={({nativeEvent}) =>
          setIndex(Math.round(nativeEvent.contentOffset.x / width))
        }>
        {photoKeys.map((key, pageIndex) => (
          <PhotoPage
            key={key}
            photoKey={key}
            number={pageIndex + 1}
            width={width}
          />
        ))}
      </ScrollView>
      <View style={styles.footer}>
        <IconButton
          icon="chevron-left"
          color="onHero"
          label={t('gallery.previous')}
          isDisabled={index <= 0}
          onPress={() => showPage(index - 1)}
        />
        <AppText variant="navigation" color="onHero" aria-live="polite">
          {t('gallery.position', {number: index + 1, total: photoKeys.length})}
        </AppText>
        <IconButton
          icon="chevron-right"
          color="onHero"
          label={t('gallery.next')}
          isDisabled={index >= photoKeys.length - 1}
          onPress={() => showPage(index + 1)}
        />
      </View>
    </>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    footer: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.lg,
      padding: spacing.sm,
    },
  });

export default PhotoPager;
