import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Small UI values that persist across launches. Change them with `usePreferencesStore.setState`. */
export const usePreferencesStore = create(
  persist(() => ({ areAmountsHidden: false, messageTone: 'friendly', lastBackupOn: null }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    // Start-up awaits `rehydrate`, so that hidden amounts are never shown for a frame.
    skipHydration: true,
  }),
);
