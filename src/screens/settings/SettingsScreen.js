import { useTranslation } from 'react-i18next';
import GroupCard from '../../components/GroupCard';
import InlineError from '../../components/InlineError';
import ListRow from '../../components/ListRow';
import ScrollScreen from '../../components/ScrollScreen';
import SectionLabel from '../../components/SectionLabel';
import TabHeader from '../../components/TabHeader';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useModals } from '../../hooks/useModals';
import { updateSettings } from '../../services/settings';
import { useLedgerStore } from '../../store/ledgerStore';
import CloudSyncRow from './CloudSyncRow';
import ExportCsvRow from './ExportCsvRow';
import NotificationStatusRow from './NotificationStatusRow';
import PlanCard from './PlanCard';
import RestorePurchaseRow from './RestorePurchaseRow';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatError, formatTime } = useFormatters();
  const { pickCurrency, pickTime } = useModals();
  const { runAction, error } = useAction();
  const settings = useLedgerStore((state) => state.settings);

  async function changeCurrency() {
    const defaultCurrency = await pickCurrency(settings.defaultCurrency);
    if (defaultCurrency) runAction((appContext) => updateSettings(appContext, { defaultCurrency }));
  }

  async function changeReminderTime() {
    const time = await pickTime({ title: t('settings.reminderTime'), value: settings.defaultReminderTime });
    if (time) runAction((appContext) => updateSettings(appContext, { defaultReminderTime: time }));
  }

  return (
    <ScrollScreen header={<TabHeader caption={t('settings.caption')} title={t('tabs.Settings')} />}>
      <PlanCard />

      <SectionLabel label={t('settings.defaults')} />
      <GroupCard>
        <ListRow
          icon="cash-outline"
          title={t('settings.currency')}
          value={settings.defaultCurrency}
          onPress={changeCurrency}
        />
        <ListRow
          icon="time-outline"
          title={t('settings.reminderTime')}
          value={formatTime(settings.defaultReminderTime)}
          onPress={changeReminderTime}
        />
        <NotificationStatusRow />
      </GroupCard>
      <InlineError message={formatError(error)} className="mt-2" />

      <SectionLabel label={t('settings.data')} />
      <GroupCard>
        <CloudSyncRow />
        <ExportCsvRow />
        <ListRow icon="archive-outline" title={t('backup.title')} onPress={() => navigation.navigate('Backup')} />
      </GroupCard>

      <SectionLabel label={t('settings.privacy')} />
      <GroupCard>
        <ListRow
          icon="apps-outline"
          title={t('settings.widgets')}
          value={t(`settings.widgetPrivacy.${settings.widgetPrivacy}`)}
          onPress={() => navigation.navigate('WidgetPrivacy')}
        />
      </GroupCard>

      <SectionLabel label={t('common.appName')} />
      <GroupCard>
        <RestorePurchaseRow />
        <ListRow
          icon="information-circle-outline"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </GroupCard>
    </ScrollScreen>
  );
}
