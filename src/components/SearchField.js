import { useTranslation } from 'react-i18next';
import IconButton from './IconButton';
import TextField from './TextField';

const MAX_SEARCH_LENGTH = 100;

/** A search input with a clear button. `label` is also its placeholder. */
export default function SearchField({ label, value, onChangeText, ...inputProps }) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton isPlain icon="close-circle" label={t('common.clearSearch')} onPress={() => onChangeText('')} />
  );
  return (
    <TextField
      isLabelHidden
      label={label}
      placeholder={label}
      icon="search-outline"
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={value === '' ? null : clearButton}
      {...inputProps}
    />
  );
}
