import { create } from 'zustand';

export const useSnackbarStore = create(() => ({ snackbar: null }));

/** Replaces the current snackbar. `undo`, if given, receives the app context and performs the inverse service call. */
export function showSnackbar({ message, undo = null, isError = false }) {
  useSnackbarStore.setState({ snackbar: { message, undo, isError } });
}

export function hideSnackbar() {
  useSnackbarStore.setState({ snackbar: null });
}
