import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const INITIAL_STATE = { editsById: {}, pendingPick: null };

/**
 * What must outlive the process, which Android may end while the camera is open. `editsById` holds `{ entryId, edit }`
 * for each Entry Editor with changes. `pendingPick` is `{ entryId, editId, request }` while an image picker is open.
 */
export const useUnsavedEditsStore = create(
  persist(() => INITIAL_STATE, {
    name: 'unsavedEdits',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    merge: (storedState) => ({ ...INITIAL_STATE, ...storedState }),
  }),
);

/** Returns the key of an Entry Editor route's edit. A recovered editor keeps the key that it had before. */
export function getEditId(route) {
  return route.params?.editId ?? route.key;
}

export function storeUnsavedEdit(editId, record) {
  useUnsavedEditsStore.setState(({ editsById }) => ({ editsById: { ...editsById, [editId]: record } }));
}

export function removeUnsavedEdit(editId) {
  const { [editId]: record, ...editsById } = useUnsavedEditsStore.getState().editsById;
  if (record) useUnsavedEditsStore.setState({ editsById });
}

export function setPendingPick(pendingPick) {
  useUnsavedEditsStore.setState({ pendingPick });
}
