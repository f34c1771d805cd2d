import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import InlineError from '../../components/InlineError';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';
import { createEntryDraft, getQuickAddDueChanges, parseEntryDraft } from '../../domain/entryDraft';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatters } from '../../hooks/useFormatters';
import { createEntry } from '../../services/entries';
import { useLedgerStore } from '../../store/ledgerStore';
import AmountField from '../shared/AmountField';
import DirectionKindFields from '../shared/DirectionKindFields';
import DuePresetField from '../shared/DuePresetField';
import PersonField from '../shared/PersonField';
import { useEntryCreatedFeedback } from '../shared/useEntryCreatedFeedback';
import ReadBackSentence from './ReadBackSentence';

/** `route.params.prefill` holds initial draft fields. */
export default function QuickAddSheet({ navigation, route }) {
  const { t } = useTranslation();
  const { today, locale, formatError } = useFormatters();
  const settings = useLedgerStore((state) => state.settings);
  const { runAction, error: saveError } = useAction();
  const showEntryCreated = useEntryCreatedFeedback();

  const [initialFields] = useState(() => ({ ...createEntryDraft({ today, settings }), ...route.params?.prefill }));
  const [fields, setFields] = useState(initialFields);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const updateFields = (changes) => setFields((current) => ({ ...current, ...changes }));

  // Deriving the dates on each render keeps them right when the sheet stays open past midnight.
  const draft = { ...fields, ...getQuickAddDueChanges(fields, today) };
  const { input, errors } = parseEntryDraft(draft, { locale, today });
  const getErrorMessage = (field) => (hasSubmitted ? formatError(errors[field]) : null);
  const isMoney = draft.kind === 'money';

  const hasNewPerson = draft.person !== initialFields.person && draft.person !== null && !draft.person.id;
  const disableGuard = useDiscardGuard(draft.amountText !== '' || draft.title !== '' || hasNewPerson);

  function saveEntry() {
    setHasSubmitted(true);
    if (Object.keys(errors).length > 0) return;
    runAction(async (appContext) => {
      showEntryCreated(await createEntry(appContext, input));
      disableGuard();
      navigation.goBack();
    });
  }

  function openEditor() {
    disableGuard();
    navigation.replace('EntryEditor', { draft });
  }

  const titleProps = { isLabelHidden: true, value: draft.title, onChangeText: (title) => updateFields({ title }) };
  const footer = (
    <>
      {saveError ? (
        <InlineError message={formatError(saveError)} />
      ) : (
        <ReadBackSentence input={input} errors={errors} />
      )}
      <View className="flex-row gap-2">
        <Button variant="secondary" label={t('quickAdd.more')} onPress={openEditor} />
        <Button label={t('common.save')} onPress={saveEntry} className="flex-1" />
      </View>
    </>
  );

  return (
    <Sheet title={t('quickAdd.title')} footer={footer}>
      <DirectionKindFields draft={draft} onChange={updateFields} />
      {isMoney ? (
        <AmountField
          autoFocus
          value={draft.amountText}
          currency={draft.currency}
          error={getErrorMessage('amount')}
          onChangeText={(amountText) => updateFields({ amountText })}
          onChangeCurrency={(currency) => updateFields({ currency })}
        />
      ) : (
        <TextField
          autoFocus
          {...titleProps}
          icon="cube-outline"
          label={t('entryForm.itemName')}
          placeholder={t('entryForm.itemPlaceholder')}
          error={getErrorMessage('title')}
          className="py-1"
        />
      )}
      <PersonField
        person={draft.person}
        error={getErrorMessage('person')}
        onChange={(person) => updateFields({ person })}
      >
        {isMoney && (
          <TextField
            {...titleProps}
            label={t('entryForm.title')}
            placeholder={t('entryForm.titlePlaceholder')}
            error={getErrorMessage('title')}
          />
        )}
      </PersonField>
      <DuePresetField draft={draft} baseDate={today} error={getErrorMessage('dueOn')} onChange={updateFields} />
    </Sheet>
  );
}
