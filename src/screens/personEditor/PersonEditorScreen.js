import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Avatar from '../../components/Avatar';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { playSaveHaptic } from '../../components/haptics';
import IconTile from '../../components/IconTile';
import InlineError from '../../components/InlineError';
import ScrollScreen from '../../components/ScrollScreen';
import StackHeader from '../../components/StackHeader';
import TextField from '../../components/TextField';
import { getPersonErrors, normalizePersonFields } from '../../domain/validation';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatters } from '../../hooks/useFormatters';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { createPerson, updatePerson } from '../../services/people';
import { findPersonWithName } from '../../services/personQueries';
import { getPerson } from '../../services/personSearch';
import { showSnackbar } from '../../store/snackbarStore';
import PersonNotFoundState from '../shared/PersonNotFoundState';
import QueryState from '../shared/QueryState';
import ContactField from './ContactField';

const AVATAR_SIZE = 60;

/** `person` has no `id` when it is new. */
function PersonForm({ person, navigation }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { runAction, error: saveError } = useAction();
  const [initialFields] = useState({ name: person.name, note: person.note ?? '', contactId: person.contactId ?? null });
  const [fields, setFields] = useState(initialFields);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const updateFields = (changes) => setFields((current) => ({ ...current, ...changes }));

  const changedFields = Object.entries(fields).filter(([field, value]) => value !== initialFields[field]);
  const disableGuard = useDiscardGuard(changedFields.length > 0);
  const input = normalizePersonFields(fields);
  const errors = getPersonErrors(input);
  const { data: duplicate } = useLedgerQuery(findPersonWithName, { name: input.name, excludedPersonId: person.id });

  function savePerson() {
    setHasSubmitted(true);
    if (Object.keys(errors).length > 0) return;
    runAction(async (appContext) => {
      if (person.id) {
        await updatePerson(appContext, person.id, Object.fromEntries(changedFields));
      } else {
        await createPerson(appContext, input);
        showSnackbar({ message: t('personEditor.added', { name: input.name }) });
      }
      playSaveHaptic();
      disableGuard();
      navigation.goBack();
    });
  }

  const header = <StackHeader title={t(person.id ? 'personEditor.editTitle' : 'personEditor.addTitle')} />;
  const footer = (
    <>
      <InlineError message={formatError(saveError)} />
      <Button label={t('common.save')} onPress={savePerson} />
    </>
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      <View className="gap-4">
        <View className="self-center rounded-full border border-border p-2">
          {input.name === '' ? (
            <IconTile isRound icon="person-outline" size={AVATAR_SIZE} />
          ) : (
            <Avatar name={input.name} size={AVATAR_SIZE} />
          )}
        </View>
        <TextField
          autoFocus={initialFields.name === ''}
          label={t('personEditor.name')}
          placeholder={t('personEditor.namePlaceholder')}
          value={fields.name}
          error={hasSubmitted || input.name !== '' ? formatError(errors.name) : null}
          onChangeText={(name) => updateFields({ name })}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
        />
        {duplicate && (
          <Banner icon="people-outline" message={t('personEditor.duplicateName', { name: duplicate.name })} />
        )}
        <ContactField
          isLinked={fields.contactId !== null}
          // A contact that is already a stored person has no contactId here, so it stays linked to that person only.
          onPick={({ name, contactId = initialFields.contactId }) => updateFields({ name, contactId })}
          onUnlink={() => updateFields({ contactId: null })}
        />
        <TextField
          multiline
          label={t('personEditor.note')}
          placeholder={t('personEditor.notePlaceholder')}
          value={fields.note}
          error={formatError(errors.note)}
          onChangeText={(note) => updateFields({ note })}
        />
      </View>
    </ScrollScreen>
  );
}

function StoredPersonForm({ personId, navigation }) {
  const { t } = useTranslation();
  const query = useLedgerQuery(getPerson, personId);
  if (query.data) return <PersonForm person={query.data} navigation={navigation} />;
  return (
    <ScrollScreen header={<StackHeader title={t('personEditor.editTitle')} />}>
      <QueryState query={query}>
        <PersonNotFoundState />
      </QueryState>
    </ScrollScreen>
  );
}

/** Edits `route.params.personId`, or adds a person whose name starts as `route.params.name`. */
export default function PersonEditorScreen({ navigation, route }) {
  const { personId, name = '' } = route.params ?? {};
  if (personId) return <StoredPersonForm key={personId} personId={personId} navigation={navigation} />;
  return <PersonForm key={name} person={{ name }} navigation={navigation} />;
}
