import { openDatabaseAsync } from 'expo-sqlite';

export function openConnection() {
  // On Android, a shared native handle can be closed by the garbage collection of another JavaScript reference.
  return openDatabaseAsync('lendkeep.db', { useNewConnection: true });
}
