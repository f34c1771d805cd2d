import { useAppContext } from '../../hooks/useAppContext';
import { useRouteResult } from '../../hooks/useRouteResult';

export default function DateTimePickerModal({ route }) {
  const { DateTimePicker, getLocale } = useAppContext();
  const { closeWithResult } = useRouteResult();
  return <DateTimePicker {...route.params} locale={getLocale()} onClose={closeWithResult} />;
}
