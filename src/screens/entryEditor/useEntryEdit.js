import { useRoute } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';
import { createDraftFromEntry, createEntryDraft } from '../../domain/entryDraft';
import { EMPTY_EDIT, getEditedAttachments } from '../../domain/entryEdit';
import { useAppContext } from '../../hooks/useAppContext';
import { useFormatters } from '../../hooks/useFormatters';
import { unstageAttachments } from '../../services/attachmentStaging';
import { useLedgerStore } from '../../store/ledgerStore';
import { getEditId, removeUnsavedEdit, storeUnsavedEdit, useUnsavedEditsStore } from '../../store/unsavedEditsStore';
import { useAttachmentPicker } from '../shared/attachments/useAttachmentPicker';

/** The editor's state over `storedEntry`, which is null for a new entry. Changes are persisted as they are made. */
export function useEntryEdit(storedEntry) {
  const appContext = useAppContext();
  const route = useRoute();
  const { today, locale } = useFormatters();
  const settings = useLedgerStore((state) => state.settings);
  const editId = getEditId(route);
  const entryId = storedEntry?.id;

  const [recoveredEdit] = useState(() => useUnsavedEditsStore.getState().editsById[editId]?.edit);
  const [edit, setEdit] = useState(recoveredEdit ?? { ...EMPTY_EDIT, draftChanges: route.params?.draft ?? {} });

  const baseDraft = storedEntry
    ? createDraftFromEntry(storedEntry, { settings, locale })
    : createEntryDraft({ today, settings });
  const draft = { ...baseDraft, ...edit.draftChanges };
  const attachments = getEditedAttachments(storedEntry?.attachments ?? [], edit);
  const hasAttachmentChanges = edit.addedAttachments.length > 0 || edit.removedAttachmentIds.length > 0;
  const hasChanges = hasAttachmentChanges || !isEqual(draft, baseDraft);

  useEffect(() => {
    if (hasChanges) storeUnsavedEdit(editId, { entryId, edit });
    else removeUnsavedEdit(editId);
  }, [editId, entryId, edit, hasChanges]);

  const picker = useAttachmentPicker({
    entryId,
    editId,
    attachmentCount: attachments.length,
    onPicked: (_, picked) =>
      setEdit((current) => ({ ...current, addedAttachments: [...current.addedAttachments, ...picked] })),
  });

  function updateDraft(changes) {
    setEdit((current) => ({ ...current, draftChanges: { ...current.draftChanges, ...changes } }));
  }

  function removeAttachment({ id }) {
    if (!edit.addedAttachments.some((added) => added.id === id)) {
      setEdit((current) => ({ ...current, removedAttachmentIds: [...current.removedAttachmentIds, id] }));
      return;
    }
    setEdit((current) => ({
      ...current,
      addedAttachments: current.addedAttachments.filter((added) => added.id !== id),
    }));
    unstageAttachments(appContext, [id]);
  }

  const isRecovered = Boolean(recoveredEdit);
  return { edit, draft, attachments, hasChanges, isRecovered, picker, updateDraft, removeAttachment };
}
