import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import FullScreenViewer from '../shared/FullScreenViewer';
import Panel from '../shared/Panel';
import SectionLabel from '../shared/SectionLabel';
import Touchable from '../shared/Touchable';
import PhotoPager from './PhotoPager';
import PhotoSlots from './PhotoSlots';
import PhotoThumbnail from './PhotoThumbnail';

interface PhotoGalleryProps {
  photoKeys: string[];
}

function PhotoGallery({photoKeys}: PhotoGalleryProps) {
  const {t} = useTranslation('photos');
  const styles = useThemedStyles(createStyles);
  const [initialIndex, setInitialIndex] = useState(0);
  const [isPagerVisible, setIsPagerVisible] = useState(false);

  function renderSlot(index: number) {
    const key = photoKeys[index];
    return (
      key !== undefined && (
        <Touchable
          aria-label={t('gallery.open', {number: index + 1})}
          onPress={() => {
            setInitialIndex(index);
            setIsPagerVisible(true);
          }}
          style={styles.thumbnail}>
          <PhotoThumbnail source={{key}} />
        </Touchable>
      )
    );
  }

  return (
    <Panel style={styles.panel}>
      <SectionLabel label={t('gallery.title')} />
      <PhotoSlots renderSlot={renderSlot} />
      <FullScreenViewer
        isVisible={isPagerVisible}
        title={t('gallery.title')}
        onClose={() => setIsPagerVisible(false)}>
        <PhotoPager photoKeys={photoKeys} initialIndex={initialIndex} />
      </FullScreenViewer>
    </Panel>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({panel: {gap: spacing.sm}, thumbnail: {flex: 1}});

export default PhotoGallery;
