import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useModals } from '../../hooks/useModals';
import { usePreferencesStore } from '../../store/preferencesStore';

/** Holds the remembered `tone` and the message `text`. `changeTone` asks before it discards the user's edits. */
export function useMessageDraft(messagesByTone) {
  const { t } = useTranslation();
  const { requestConfirmation } = useModals();
  const tone = usePreferencesStore((state) => state.messageTone);
  const [editedText, setEditedText] = useState(null);
  const text = editedText ?? messagesByTone[tone];
  const isEdited = text !== messagesByTone[tone];

  function confirmToneChange() {
    return requestConfirmation({
      icon: 'create-outline',
      title: t('shareMessage.changeTone.title'),
      message: t('shareMessage.changeTone.message'),
      confirmLabel: t('shareMessage.changeTone.confirm'),
      cancelLabel: t('shareMessage.changeTone.cancel'),
      isDestructive: true,
    });
  }

  async function changeTone(messageTone) {
    if (messageTone === tone) return;
    if (isEdited && text.trim() !== '' && !(await confirmToneChange())) return;
    setEditedText(null);
    usePreferencesStore.setState({ messageTone });
  }

  return { tone, text, isEdited, changeTone, setText: setEditedText };
}
