import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { playSaveHaptic } from '../../components/haptics';
import InlineError from '../../components/InlineError';
import ScrollScreen from '../../components/ScrollScreen';
import SectionLabel from '../../components/SectionLabel';
import StackHeader from '../../components/StackHeader';
import TextField from '../../components/TextField';
import { parseEntryDraft } from '../../domain/entryDraft';
import { getChangedEntryInput } from '../../domain/entryEdit';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatters } from '../../hooks/useFormatters';
import { createEntry, updateEntry } from '../../services/entries';
import { showSnackbar } from '../../store/snackbarStore';
import AttachmentGallery from '../shared/attachments/AttachmentGallery';
import PersonField from '../shared/PersonField';
import { useEntryCreatedFeedback } from '../shared/useEntryCreatedFeedback';
import DateFields from './DateFields';
import SubjectFields from './SubjectFields';
import { useEntryEdit } from './useEntryEdit';
import { useErrorScroll } from './useErrorScroll';

// These fields are never invalid merely for being unfinished, so their errors do not wait for Save.
const IMMEDIATE_ERROR_FIELDS = ['kind', 'currency', 'quantity', 'lentOn', 'dueOn', 'note'];

/** The form of the Entry Editor. `storedEntry` is the result of `getEntryDetail`, or null for a new entry. */
export default function EntryForm({ storedEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today, locale, formatError } = useFormatters();
  const { runAction, error: saveError } = useAction();
  const showEntryCreated = useEntryCreatedFeedback();
  const { edit, draft, attachments, hasChanges, isRecovered, picker, updateDraft, removeAttachment } =
    useEntryEdit(storedEntry);
  const disableGuard = useDiscardGuard(hasChanges || picker.isRunning);
  const { scrollRef, recordSectionLayout, scrollToFirstError } = useErrorScroll();
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const { input, errors } = parseEntryDraft(draft, { locale, today, storedEntry });

  function getErrorMessage(field) {
    return hasSubmitted || IMMEDIATE_ERROR_FIELDS.includes(field) ? formatError(errors[field]) : null;
  }

  async function writeEntry(appContext) {
    const { addedAttachments, removedAttachmentIds } = edit;
    if (!storedEntry) {
      showEntryCreated(await createEntry(appContext, { ...input, addedAttachments }));
      return;
    }
    const changes = getChangedEntryInput(input, storedEntry);
    await updateEntry(appContext, storedEntry.id, { ...changes, addedAttachments, removedAttachmentIds });
    playSaveHaptic();
    showSnackbar({ message: t('entryEditor.saved') });
  }

  function saveEntry() {
    setHasSubmitted(true);
    Keyboard.dismiss();
    if (Object.keys(errors).length > 0) {
      scrollToFirstError(errors);
      return;
    }
    runAction(async (appContext) => {
      await writeEntry(appContext);
      disableGuard();
      navigation.goBack();
    });
  }

  const header = <StackHeader title={t(storedEntry ? 'entryEditor.editTitle' : 'entryEditor.newTitle')} />;
  const footer = (
    <>
      <InlineError message={formatError(saveError)} />
      <Button label={t('common.save')} isDisabled={picker.isRunning} onPress={saveEntry} />
    </>
  );
  const fieldProps = { draft, storedEntry, getErrorMessage, onChange: updateDraft };

  return (
    <ScrollScreen header={header} footer={footer} scrollRef={scrollRef}>
      <View className="gap-3">
        {isRecovered && <Banner icon="refresh-outline" message={t('entryEditor.recovered')} />}
        <SubjectFields {...fieldProps} />
      </View>

      <SectionLabel label={t('entryEditor.person', { context: draft.direction })} />
      <PersonField
        person={draft.person}
        error={getErrorMessage('person')}
        onChange={(person) => updateDraft({ person })}
      />

      <View onLayout={(event) => recordSectionLayout('dates', event)}>
        <SectionLabel label={t('entryEditor.dates')} />
        <DateFields {...fieldProps} />
      </View>

      <View onLayout={(event) => recordSectionLayout('note', event)}>
        <SectionLabel label={t('entryDetail.note')} />
        <TextField
          multiline
          isLabelHidden
          label={t('entryDetail.note')}
          placeholder={t('entryEditor.notePlaceholder')}
          value={draft.note}
          error={getErrorMessage('note')}
          onChangeText={(note) => updateDraft({ note })}
        />
      </View>

      <AttachmentGallery attachments={attachments} picker={picker} onRemove={removeAttachment} />
    </ScrollScreen>
  );
}
