import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import ListRow from '../../components/ListRow';
import { useColors } from '../../components/useColors';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useModals } from '../../hooks/useModals';
import { getExportRowCounts, shareCsv } from '../../services/documents/csvExport';

const ICONS_BY_TABLE = { entries: 'list-outline', repayments: 'cash-outline' };

export default function ExportCsvRow() {
  const { t } = useTranslation();
  const colors = useColors();
  const isFocused = useIsFocused();
  const { formatError, formatInteger } = useFormatters();
  const { pickOption, showNotice } = useModals();
  const showFailure = (error) =>
    showNotice({ icon: 'alert-circle-outline', title: t('exportCsv.failedTitle'), message: formatError(error) });
  const { runAction, isRunning } = useAction({ onError: showFailure });

  function pickTable(rowCounts) {
    const options = Object.entries(ICONS_BY_TABLE).map(([table, icon]) => ({
      value: table,
      icon,
      label: t(`exportCsv.${table}.label`),
      subtitle: t(`exportCsv.${table}.description`),
      detail: formatInteger(rowCounts[table]),
    }));
    return pickOption({ title: t('exportCsv.title'), subtitle: t('exportCsv.subtitle'), options });
  }

  function showEmptyNotice(table) {
    return showNotice({
      icon: ICONS_BY_TABLE[table],
      title: t(`exportCsv.${table}.emptyTitle`),
      message: t(`exportCsv.${table}.emptyMessage`),
    });
  }

  async function exportCsv(appContext) {
    const rowCounts = await getExportRowCounts(appContext);
    const table = rowCounts.entries === 0 ? 'entries' : await pickTable(rowCounts);
    if (!table) return;
    if (rowCounts[table] === 0) showEmptyNotice(table);
    else await shareCsv(appContext, table);
  }

  return (
    <ListRow
      icon="download-outline"
      title={t('exportCsv.title')}
      trailing={isRunning && isFocused ? <ActivityIndicator color={colors['primary-text']} /> : undefined}
      onPress={() => runAction(exportCsv)}
    />
  );
}
