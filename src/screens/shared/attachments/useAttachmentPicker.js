import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useModals } from '../../../hooks/useModals';
import { pickAttachments, resumeAttachmentPick } from '../../../services/attachments';
import { setPendingPick } from '../../../store/unsavedEditsStore';

const PICK_METHODS = {
  camera: { icon: 'camera-outline', source: 'camera', allowsCropping: false },
  library: { icon: 'images-outline', source: 'library', allowsCropping: false },
  cameraCropped: { icon: 'crop-outline', source: 'camera', allowsCropping: true },
  libraryCropped: { icon: 'crop-outline', source: 'library', allowsCropping: true },
};

/**
 * Returns `{ addAttachments(kind), isRunning, error }`. `onPicked(appContext, attachments)` receives staged
 * attachments, also those of a pick that the route's `pendingPickRequest` resumes. `editId` is for the Entry Editor.
 */
export function useAttachmentPicker({ entryId, editId, attachmentCount, onPicked }) {
  const { t } = useTranslation();
  const { pickOption } = useModals();
  const { runAction, isRunning, error } = useAction();
  const pendingPickRequest = useRoute().params?.pendingPickRequest;

  function runPick(pick, request) {
    return runAction(async (appContext) => {
      setPendingPick({ entryId, editId, request });
      const attachments = await pick(appContext, request).finally(() => setPendingPick(null));
      if (attachments.length > 0) await onPicked(appContext, attachments);
    });
  }

  const resumePick = useEffectEvent((request) => runPick(resumeAttachmentPick, request));
  useEffect(() => {
    if (pendingPickRequest) resumePick(pendingPickRequest);
  }, [pendingPickRequest]);

  async function addAttachments(kind) {
    const method = await pickOption({
      title: t(`attachments.add.${kind}`),
      subtitle: t('attachments.locationNotice'),
      options: Object.entries(PICK_METHODS).map(([value, { icon }]) => ({
        value,
        icon,
        label: t(`attachments.method.${value}`),
      })),
    });
    if (!method) return;
    const { source, allowsCropping } = PICK_METHODS[method];
    await runPick(pickAttachments, { source, allowsCropping, kind, attachmentCount });
  }

  return { addAttachments, isRunning, error };
}
