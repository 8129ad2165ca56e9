import {memo, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {CardInteraction} from '../../hooks/useCardSelection';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {getSetKey} from '../../services/collection/filters';
import type {CollectionItem} from '../../services/collection/types';
import type {Theme} from '../../theme/theme';
import HeroTheme from '../shared/HeroTheme';
import BinderFooter from './BinderFooter';
import BinderPage, {POCKETS_PER_PAGE} from './BinderPage';
import SetPickerSheet from './SetPickerSheet';

interface BinderProps extends CardInteraction {
  /** In set and number order, and not empty. */
  items: CollectionItem[];
}

function splitIntoPages(items: CollectionItem[]): CollectionItem[][] {
  return Array.from(
    {length: Math.ceil(items.length / POCKETS_PER_PAGE)},
    (_, index) =>
      items.slice(index * POCKETS_PER_PAGE, (index + 1) * POCKETS_PER_PAGE),
  );
}

function Binder({items, ...interaction}: BinderProps) {
  const {t} = useTranslation('collection');
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<CollectionItem[]>>(null);
  const width = useWindowDimensions().width - insets.left - insets.right;
  const [height, setHeight] = useState(0);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const [isSetPickerVisible, setIsSetPickerVisible] = useState(false);
  const pages = useMemo(() => splitIntoPages(items), [items]);
  // A deletion can remove the open page, and overscroll passes both ends.
  const pageIndex = Math.max(0, Math.min(scrolledIndex, pages.length - 1));
  const pageItems = pages[pageIndex] ?? [];
  // In selection mode the action bar applies the inset.
  const paddingBottom = interaction.selectedIds ? 0 : insets.bottom;

  function scrollToPage(index: number) {
    listRef.current?.scrollToIndex({
      index,
      animated: Math.abs(index - pageIndex) === 1,
    });
  }

  function scrollToSet(setKey: string | null) {
    scrollToPage(
      pages.findIndex(page =>
        page.some(({card}) => getSetKey(card) === setKey),
      ),
    );
  }

  return (
    <View style={[styles.binder, {paddingBottom}]}>
      <HeroTheme>
        <FlatList
          ref={listRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          style={styles.pages}
          data={pages}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, index) => ({
            index,
            length: width,
            offset: width * index,
          })}
          onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}
          onScroll={({nativeEvent}) =>
            setScrolledIndex(Math.round(nativeEvent.contentOffset.x / width))
          }
          renderItem={({item}) => (
            <BinderPage
              {...interaction}
              items={item}
              width={width}
              height={height}
            />
          )}
        />
        <BinderFooter
          pageIndex={pageIndex}
          pageCount={pages.length}
          pageItems={pageItems}
          onPageChange={scrollToPage}
          onPositionPress={() => setIsSetPickerVisible(true)}
        />
      </HeroTheme>
      <SetPickerSheet
        isVisible={isSetPickerVisible}
        onClose={() => setIsSetPickerVisible(false)}
        title={t('binder.goToSet')}
        items={items}
        setKey={pageItems[0] ? getSetKey(pageItems[0].card) : null}
        onSelect={scrollToSet}
      />
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    binder: {flex: 1, backgroundColor: colors.binder},
    pages: {flex: 1},
  });

export default memo(Binder);
