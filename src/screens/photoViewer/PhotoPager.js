import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import PhotoPage from './PhotoPage';

/** Pages through `attachments` by swiping, except while zoomed. `ref.current.showPage(index)` jumps to a page. */
export default function PhotoPager({ ref, attachments, index, isZoomed, onIndexChange, onZoomChange }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const { width, height } = useWindowDimensions();
  const [frame, setFrame] = useState({ width, height });

  useImperativeHandle(ref, () => ({
    showPage(pageIndex) {
      listRef.current.scrollToIndex({ index: pageIndex, animated: false });
      onIndexChange(pageIndex);
    },
  }));

  function updateFrame({ nativeEvent: { layout } }) {
    setFrame({ width: layout.width, height: layout.height });
  }

  function updateIndex({ nativeEvent: { contentOffset } }) {
    const pageIndex = Math.round(contentOffset.x / frame.width);
    if (pageIndex !== index && attachments[pageIndex]) onIndexChange(pageIndex);
  }

  return (
    <View className="flex-1" onLayout={updateFrame}>
      <FlatList
        // A rotation or a deletion moves every page, so the list starts again at `index`.
        key={`${frame.width}:${attachments.length}`}
        ref={listRef}
        testID="photoPager"
        horizontal
        pagingEnabled
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        data={attachments}
        initialScrollIndex={index}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, pageIndex) => ({ index: pageIndex, length: frame.width, offset: frame.width * pageIndex })}
        onScroll={updateIndex}
        scrollEventThrottle={16}
        renderItem={({ item, index: pageIndex }) => (
          <PhotoPage
            attachment={item}
            label={t(`attachments.label.${item.kind}`, { position: pageIndex + 1, total: attachments.length })}
            frame={frame}
            isCurrent={pageIndex === index}
            isZoomed={isZoomed && pageIndex === index}
            onZoomChange={onZoomChange}
          />
        )}
      />
    </View>
  );
}
