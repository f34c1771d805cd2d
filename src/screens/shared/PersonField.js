import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import FormField from '../../components/FormField';
import PermissionBanner from '../../components/PermissionBanner';
import TextField from '../../components/TextField';
import { useCompactLayout } from '../../components/useCompactLayout';
import { findPersonByName, normalizeLine } from '../../domain/text';
import { useContactPicker } from '../../hooks/useContactPicker';
import { useFormatters } from '../../hooks/useFormatters';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { getPersonSuggestions } from '../../services/personSearch';

// After more suggestions than this, only the icon of the Contacts chip fits a phone's width.
const MAX_SUGGESTIONS_BESIDE_LABEL = 3;

/**
 * Selects the `person` of an entry draft from recent people, a search, a new name or the contacts. Text left in the
 * search input counts as the person, so Save needs no further tap. `children` share the input's line.
 */
export default function PersonField({ label, person, error, onChange, children }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const contactPicker = useContactPicker();
  const isCompact = useCompactLayout();
  const [searchText, setSearchText] = useState(person?.isTyped ? person.name : '');
  const { data: suggestions = [] } = useLedgerQuery(getPersonSuggestions, searchText);

  const typedName = normalizeLine(searchText);
  const selectedId = person?.isTyped ? findPersonByName(suggestions, typedName)?.id : person?.id;
  const isSelectionUnlisted = person && !person.isTyped && !suggestions.some(({ id }) => id === person.id);

  function changeSearchText(text) {
    setSearchText(text);
    onChange(text.trim() === '' ? null : { name: normalizeLine(text), isTyped: true });
  }

  function selectPerson(selectedPerson) {
    setSearchText('');
    onChange(selectedPerson);
  }

  async function selectContact() {
    const contact = await contactPicker.pickContact();
    if (contact) selectPerson(contact);
  }

  return (
    <FormField label={label} error={error ?? formatError(contactPicker.error)}>
      <ChipRow key={isSelectionUnlisted ? person.name : typedName}>
        {isSelectionUnlisted && <Chip isSelected label={person.name} onPress={() => selectPerson(null)} />}
        {suggestions.map(({ id, name }) => (
          <Chip key={id} label={name} isSelected={id === selectedId} onPress={() => selectPerson({ id, name })} />
        ))}
        {typedName !== '' && (
          <Chip
            icon="add"
            label={t('entryForm.addPerson', { name: typedName })}
            isSelected={!selectedId}
            onPress={() => selectPerson({ name: typedName })}
          />
        )}
        <Chip
          icon="person-add-outline"
          label={suggestions.length <= MAX_SUGGESTIONS_BESIDE_LABEL ? t('entryForm.contacts') : null}
          accessibilityLabel={t('entryForm.contacts')}
          onPress={selectContact}
        />
      </ChipRow>
      <View className={`mt-1.5 gap-2 ${isCompact ? '' : 'flex-row'}`}>
        <TextField
          isLabelHidden
          label={t('entryForm.personSearch')}
          placeholder={t(suggestions.length > 0 ? 'entryForm.personPlaceholder' : 'personEditor.namePlaceholder')}
          icon="search-outline"
          value={searchText}
          onChangeText={changeSearchText}
          autoCapitalize="words"
          autoCorrect={false}
          className={isCompact ? '' : 'flex-1'}
        />
        {children && <View className={isCompact ? '' : 'flex-1'}>{children}</View>}
      </View>
      {contactPicker.isPermissionDenied && <PermissionBanner message={t('entryForm.contactsDenied')} />}
    </FormField>
  );
}
