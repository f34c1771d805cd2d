import { useTranslation } from 'react-i18next';
import FormField from '../../components/FormField';
import GroupCard from '../../components/GroupCard';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import PermissionBanner from '../../components/PermissionBanner';
import { useContactPicker } from '../../hooks/useContactPicker';
import { useFormatters } from '../../hooks/useFormatters';

/** Imports a name from the contacts, or shows that one is linked. `onPick` receives the result of `pickContact`. */
export default function ContactField({ isLinked, onPick, onUnlink }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { pickContact, isPermissionDenied, error } = useContactPicker();

  async function importContact() {
    const contact = await pickContact();
    if (contact) onPick(contact);
  }

  return (
    <>
      <FormField error={formatError(error)}>
        <GroupCard>
          <ListRow
            icon="person-add-outline"
            title={t('personEditor.importContact')}
            subtitle={t('personEditor.importContactHint')}
            onPress={importContact}
          />
          {isLinked && (
            <ListRow
              icon="link-outline"
              tone="lent"
              title={t('personEditor.linkedContact')}
              subtitle={t('personEditor.linkedContactHint')}
              trailing={<IconButton isPlain icon="close" label={t('personEditor.unlinkContact')} onPress={onUnlink} />}
            />
          )}
        </GroupCard>
      </FormField>
      {isPermissionDenied && <PermissionBanner message={t('entryForm.contactsDenied')} />}
    </>
  );
}
