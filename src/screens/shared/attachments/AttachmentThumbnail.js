import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { useAttachmentImage } from './useAttachmentImage';

/** A square preview named `label`, with a remove button if `onRemove` is given. */
export default function AttachmentThumbnail({ attachment, label, onPress, onRemove }) {
  const { t } = useTranslation();
  const { isMissing, imageProps } = useAttachmentImage(attachment);
  return (
    <View>
      <Pressable
        role="button"
        aria-label={isMissing ? t('attachments.missingLabel', { label }) : label}
        onPress={() => onPress()}
        className="aspect-square items-center justify-center gap-1 overflow-hidden rounded-row border border-border bg-surface-raised active:opacity-70"
      >
        {isMissing ? (
          <>
            <Icon name="image-outline" size={26} color="foreground-muted" />
            <AppText variant="badge" color="foreground-muted" maxFontSizeMultiplier={1.2} className="px-2 text-center">
              {t('attachments.missing')}
            </AppText>
          </>
        ) : (
          <Image {...imageProps} contentFit="cover" style={StyleSheet.absoluteFill} />
        )}
        {attachment.kind === 'receipt' && !isMissing && (
          <View className="absolute bottom-1.5 left-1.5 h-6 w-6 items-center justify-center rounded-full bg-surface">
            <Icon name="receipt-outline" size={14} />
          </View>
        )}
      </Pressable>
      {onRemove && (
        <Pressable
          role="button"
          aria-label={t('attachments.remove', { label })}
          onPress={() => onRemove()}
          className="absolute right-0 top-0 h-11 w-11 items-end p-1.5 active:opacity-70"
        >
          <View className="h-7 w-7 items-center justify-center rounded-full border border-border bg-surface">
            <Icon name="close" size={17} color="foreground" />
          </View>
        </Pressable>
      )}
    </View>
  );
}
