import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import InlineError from '../../../components/InlineError';
import PermissionBanner from '../../../components/PermissionBanner';
import SectionLabel from '../../../components/SectionLabel';
import { useCompactLayout } from '../../../components/useCompactLayout';
import { MAX_ATTACHMENT_COUNT } from '../../../constants/limits';
import { MAX_CONTENT_WIDTH } from '../../../constants/theme';
import { ATTACHMENT_KINDS } from '../../../domain/attachments';
import { useFormatters } from '../../../hooks/useFormatters';
import AttachmentThumbnail from './AttachmentThumbnail';

const ICONS_BY_KIND = { photo: 'camera-outline', receipt: 'receipt-outline' };

function AddButtons({ picker, attachmentCount }) {
  const { t } = useTranslation();
  const isCompact = useCompactLayout();
  if (picker.isRunning) return <Button isSmall isBusy variant="secondary" label={t('attachments.adding')} />;
  if (attachmentCount >= MAX_ATTACHMENT_COUNT) {
    return (
      <AppText variant="caption" color="foreground-muted" className="px-1">
        {t('errors.tooManyAttachments', { maxCount: MAX_ATTACHMENT_COUNT })}
      </AppText>
    );
  }
  return (
    <View className={`gap-2 ${isCompact ? '' : 'flex-row'}`}>
      {ATTACHMENT_KINDS.map((kind) => (
        <Button
          key={kind}
          isSmall
          variant="secondary"
          icon={ICONS_BY_KIND[kind]}
          label={t(`attachments.add.${kind}`)}
          onPress={() => picker.addAttachments(kind)}
          className={isCompact ? '' : 'flex-1'}
        />
      ))}
    </View>
  );
}

/**
 * The photos and receipts of an entry, with the buttons of `picker`, from `useAttachmentPicker`. With `onRemove`, each
 * thumbnail has a remove button; without it, the viewer offers to delete the stored attachment.
 */
export default function AttachmentGallery({ attachments, picker, onRemove }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatError } = useFormatters();
  const cellWidthClass = useWindowDimensions().width >= MAX_CONTENT_WIDTH ? 'w-1/5' : 'w-1/3';
  const count = attachments.length;
  const errorMessage = formatError(picker.error);

  function openViewer(initialIndex) {
    navigation.navigate('PhotoViewer', { attachments, initialIndex, canDelete: !onRemove });
  }

  return (
    <View>
      <SectionLabel label={t('attachments.title')} count={count > 0 ? count : null} />
      <View className="gap-2">
        {count > 0 && (
          <View className="-m-1 flex-row flex-wrap">
            {attachments.map((attachment, index) => (
              <View key={attachment.id} className={`p-1 ${cellWidthClass}`}>
                <AttachmentThumbnail
                  attachment={attachment}
                  label={t(`attachments.label.${attachment.kind}`, { position: index + 1, total: count })}
                  onPress={() => openViewer(index)}
                  onRemove={onRemove && (() => onRemove(attachment))}
                />
              </View>
            ))}
          </View>
        )}
        {picker.error?.code === 'cameraDenied' ? (
          <PermissionBanner message={errorMessage} />
        ) : (
          <InlineError message={errorMessage} />
        )}
        <AddButtons picker={picker} attachmentCount={count} />
      </View>
    </View>
  );
}
