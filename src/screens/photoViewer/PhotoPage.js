import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import EmptyState from '../../components/EmptyState';
import { useAttachmentImage } from '../shared/attachments/useAttachmentImage';
import { useZoomGesture } from './useZoomGesture';

/** One zoomable attachment, or its placeholder, at the size of `frame`. */
export default function PhotoPage({ attachment, label, frame, isCurrent, isZoomed, onZoomChange }) {
  const { t } = useTranslation();
  const { isMissing, imageProps } = useAttachmentImage(attachment);
  const image = { width: attachment.width, height: attachment.height };
  const { gesture, zoomStyle } = useZoomGesture({ frame, image, isZoomed, onZoomChange });

  if (isMissing) {
    return (
      <View aria-hidden={!isCurrent} style={frame}>
        <EmptyState
          icon="image-outline"
          tone="neutral"
          title={t('photoViewer.missingTitle')}
          message={t('photoViewer.missingMessage')}
        />
      </View>
    );
  }
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} aria-hidden={!isCurrent} className="overflow-hidden" style={frame}>
        <Animated.View accessible role="img" aria-label={label} style={[StyleSheet.absoluteFill, zoomStyle]}>
          {/* Downscaling to the frame would blur the zoomed image. */}
          <Image {...imageProps} allowDownscaling={false} contentFit="contain" style={StyleSheet.absoluteFill} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
