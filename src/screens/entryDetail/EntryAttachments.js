import { playSaveHaptic } from '../../components/haptics';
import { saveAttachments } from '../../services/attachments';
import AttachmentGallery from '../shared/attachments/AttachmentGallery';
import { useAttachmentPicker } from '../shared/attachments/useAttachmentPicker';

/** The gallery of a stored entry. A picked image is saved at once. */
export default function EntryAttachments({ entry }) {
  const picker = useAttachmentPicker({
    entryId: entry.id,
    attachmentCount: entry.attachments.length,
    async onPicked(appContext, attachments) {
      await saveAttachments(appContext, entry.id, attachments);
      playSaveHaptic();
    },
  });
  return <AttachmentGallery attachments={entry.attachments} picker={picker} />;
}
