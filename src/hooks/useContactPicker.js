import { useState } from 'react';
import { Keyboard } from 'react-native';
import { pickPersonFromContacts } from '../services/contacts';
import { useAction } from './useAction';

/**
 * `pickContact()` shows the system picker and resolves to `{ name, contactId }`, to `{ id, name }` when that contact
 * is already a stored person, or to null. `isPermissionDenied` and `error` describe the last attempt.
 */
export function useContactPicker() {
  const { runAction, error } = useAction();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  async function pickContact() {
    let person = null;
    await runAction(async (appContext) => {
      Keyboard.dismiss();
      setIsPermissionDenied(false);
      const result = await pickPersonFromContacts(appContext);
      setIsPermissionDenied(result.isPermissionDenied);
      person = result.person;
    });
    return person;
  }

  return { pickContact, isPermissionDenied, error };
}
