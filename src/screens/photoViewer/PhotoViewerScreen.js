import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import InlineError from '../../components/InlineError';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useModals } from '../../hooks/useModals';
import { deleteAttachment, shareAttachment } from '../../services/attachments';
import { useAttachmentImage } from '../shared/attachments/useAttachmentImage';
import PhotoPager from './PhotoPager';

function PageControls({ index, total, onSelect }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon="chevron-back"
        label={t('photoViewer.previous')}
        onPress={() => onSelect((index + total - 1) % total)}
      />
      <AppText variant="label" aria-live="polite" maxFontSizeMultiplier={1.4} className="min-w-[64px] text-center">
        {t('photoViewer.position', { position: index + 1, total })}
      </AppText>
      <IconButton icon="chevron-forward" label={t('photoViewer.next')} onPress={() => onSelect((index + 1) % total)} />
    </View>
  );
}

/** Shows `route.params.attachments` from `initialIndex`. `canDelete` is for the attachments of a stored entry. */
export default function PhotoViewerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { formatError } = useFormatters();
  const { requestConfirmation } = useModals();
  const { runAction, error, clearError } = useAction();
  const pagerRef = useRef(null);
  const [attachments, setAttachments] = useState(route.params.attachments);
  const [index, setIndex] = useState(route.params.initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  const attachment = attachments[index];
  const { isMissing } = useAttachmentImage(attachment);
  const title = t(`photoViewer.title.${attachment.kind}`);

  function changeIndex(newIndex) {
    setIndex(newIndex);
    setIsZoomed(false);
    clearError();
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-outline',
      title: t(`photoViewer.deleteTitle.${attachment.kind}`),
      message: t('photoViewer.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runAction(async (appContext) => {
      await deleteAttachment(appContext, attachment);
      const remainingAttachments = attachments.filter(({ id }) => id !== attachment.id);
      if (remainingAttachments.length === 0) {
        navigation.goBack();
        return;
      }
      setAttachments(remainingAttachments);
      changeIndex(Math.min(index, remainingAttachments.length - 1));
    });
  }

  return (
    <Screen>
      <StackHeader title={title}>
        {!isMissing && (
          <IconButton
            icon="share-outline"
            label={t('photoViewer.share')}
            onPress={() => runAction((appContext) => shareAttachment(appContext, attachment, title))}
          />
        )}
        {route.params.canDelete && (
          <IconButton
            icon="trash-outline"
            label={t(`photoViewer.delete.${attachment.kind}`)}
            onPress={confirmDeletion}
          />
        )}
      </StackHeader>
      <InlineError message={formatError(error)} className="mx-4 mb-3" />
      <PhotoPager
        ref={pagerRef}
        attachments={attachments}
        index={index}
        isZoomed={isZoomed}
        onIndexChange={changeIndex}
        onZoomChange={setIsZoomed}
      />
      <View className="h-[68px] flex-row items-center justify-center" style={{ marginBottom: bottom }}>
        {attachments.length > 1 && (
          <PageControls
            index={index}
            total={attachments.length}
            onSelect={(pageIndex) => pagerRef.current.showPage(pageIndex)}
          />
        )}
        {!isMissing && (
          <View className="absolute right-4">
            <IconButton
              icon={isZoomed ? 'contract-outline' : 'expand-outline'}
              label={t(isZoomed ? 'photoViewer.zoomOut' : 'photoViewer.zoomIn')}
              onPress={() => setIsZoomed(!isZoomed)}
            />
          </View>
        )}
      </View>
    </Screen>
  );
}
