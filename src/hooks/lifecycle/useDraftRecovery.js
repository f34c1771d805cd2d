import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { sweepStagedAttachments, unstageAttachments } from '../../services/attachmentStaging';
import { getEditId, removeUnsavedEdit, setPendingPick, useUnsavedEditsStore } from '../../store/unsavedEditsStore';
import { useAppContext } from '../useAppContext';

function getAttachmentIds({ edit }) {
  return edit.addedAttachments.map(({ id }) => id);
}

/** Opens each editor that had changes and, on top, the screen that was waiting for a picker. */
function reopenScreens(navigation, { editsById, pendingPick }) {
  for (const [editId, { entryId }] of Object.entries(editsById)) {
    if (editId !== pendingPick?.editId) navigation.dispatch(StackActions.push('EntryEditor', { entryId, editId }));
  }
  if (!pendingPick) return;

  const { entryId, editId, request } = pendingPick;
  const routeName = editId ? 'EntryEditor' : 'EntryDetail';
  navigation.dispatch(StackActions.push(routeName, { entryId, editId, pendingPickRequest: request }));
  setPendingPick(null);
}

// An edit ends when its route leaves the stack, saved or not. Unmounting cannot be the signal, because Android also
// unmounts the app when it destroys the activity.
function endClosedEdits(appContext, routes) {
  const openEditIds = routes.map(getEditId);
  for (const [editId, record] of Object.entries(useUnsavedEditsStore.getState().editsById)) {
    if (openEditIds.includes(editId)) continue;
    removeUnsavedEdit(editId);
    unstageAttachments(appContext, getAttachmentIds(record));
  }
}

/** Restores unsaved edits at launch, and removes the stored copy and the unsaved files of each edit that ends. */
export function useDraftRecovery() {
  const appContext = useAppContext();
  const navigation = useNavigation();

  useEffect(() => {
    let isMounted = true;
    let unsubscribe;

    async function recoverEdits() {
      await useUnsavedEditsStore.persist.rehydrate();
      const storedState = useUnsavedEditsStore.getState();
      // The sweep comes first, so that it cannot see the files that a resumed pick stages.
      await sweepStagedAttachments(appContext, Object.values(storedState.editsById).flatMap(getAttachmentIds));
      if (!isMounted) return;
      reopenScreens(navigation, storedState);
      unsubscribe = navigation.addListener('state', () => endClosedEdits(appContext, navigation.getState().routes));
    }

    recoverEdits();
    return () => {
      isMounted = false;
      unsubscribe?.();
    };
  }, [appContext, navigation]);
}
