import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import AppText from '../../components/AppText';
import { playSaveHaptic } from '../../components/haptics';
import ScrollScreen from '../../components/ScrollScreen';
import SectionLabel from '../../components/SectionLabel';
import StackHeader from '../../components/StackHeader';
import { useCompactLayout } from '../../components/useCompactLayout';
import { WIDGET_PRIVACY_MODES } from '../../domain/snapshots';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useSnackbarAction } from '../../hooks/useSnackbarAction';
import { updateSettings } from '../../services/settings';
import { getWidgetPreviews } from '../../services/snapshots';
import { useLedgerStore } from '../../store/ledgerStore';
import QueryState from '../shared/QueryState';
import CountsPreview from './CountsPreview';
import PrivacyModeCard from './PrivacyModeCard';

export default function WidgetPrivacyScreen() {
  const { t } = useTranslation();
  const isCompact = useCompactLayout();
  const today = useLedgerStore((state) => state.today);
  const selectedMode = useLedgerStore((state) => state.settings.widgetPrivacy);
  // `today` is a parameter so that the previews reload at midnight.
  const query = useLedgerQuery(getWidgetPreviews, today);
  const runAction = useSnackbarAction();
  const header = <StackHeader title={t('widgetPrivacy.title')} />;

  function selectMode(widgetPrivacy) {
    runAction(async (appContext) => {
      await updateSettings(appContext, { widgetPrivacy });
      playSaveHaptic();
    });
  }

  if (!query.data) {
    return (
      <ScrollScreen header={header}>
        <QueryState query={query} />
      </ScrollScreen>
    );
  }

  const { contentByMode, isExample } = query.data;
  return (
    <ScrollScreen header={header}>
      <View className="gap-2 px-1">
        <AppText color="foreground-muted">{t('widgetPrivacy.intro')}</AppText>
        {Platform.OS === 'android' && <AppText color="foreground-muted">{t('widgetPrivacy.androidNote')}</AppText>}
      </View>

      <SectionLabel label={t('widgetPrivacy.modes')} />
      {isExample && (
        <AppText variant="caption" color="foreground-muted" className="px-1 pb-2">
          {t('widgetPrivacy.exampleNote')}
        </AppText>
      )}
      <View role="radiogroup" aria-label={t('settings.widgets')} className="gap-3">
        {WIDGET_PRIVACY_MODES.map((mode) => (
          <PrivacyModeCard
            key={mode}
            mode={mode}
            content={contentByMode[mode]}
            isSelected={mode === selectedMode}
            onPress={() => selectMode(mode)}
          />
        ))}
      </View>

      <SectionLabel label={t('widgetPrivacy.smallWidget')} />
      <View className={`gap-4 ${isCompact ? 'items-start' : 'flex-row items-center'}`}>
        <CountsPreview content={contentByMode.counts_only} />
        <AppText color="foreground-muted" className="shrink">
          {t('widgetPrivacy.smallWidgetNote')}
        </AppText>
      </View>

      <SectionLabel label={t('widgetPrivacy.howToAddTitle')} />
      <AppText color="foreground-muted" className="px-1">
        {t('widgetPrivacy.howToAdd')}
      </AppText>
    </ScrollScreen>
  );
}
