// Screens load on first use, which keeps their modules out of the launch.

export const TAB_ROUTES = {
  Home: () => require('../screens/home/HomeScreen').default,
  People: () => require('../screens/people/PeopleScreen').default,
  Completed: () => require('../screens/CompletedScreen').default,
  Settings: () => require('../screens/settings/SettingsScreen').default,
};

/** Full screens that show the snackbar. */
export const DETAIL_ROUTES = {
  EntryDetail: () => require('../screens/entryDetail/EntryDetailScreen').default,
  PersonDetail: () => require('../screens/personDetail/PersonDetailScreen').default,
  CloudSync: () => require('../screens/sync/CloudSyncScreen').default,
  UnmatchedRepayments: () => require('../screens/sync/UnmatchedRepaymentsScreen').default,
  WidgetPrivacy: () => require('../screens/widgetPrivacy/WidgetPrivacyScreen').default,
  About: () => require('../screens/settings/AboutScreen').default,
};

/** Full screens whose buttons the snackbar would cover. */
export const TASK_ROUTES = {
  EntryEditor: () => require('../screens/entryEditor/EntryEditorScreen').default,
  PersonEditor: () => require('../screens/personEditor/PersonEditorScreen').default,
  PhotoViewer: () => require('../screens/photoViewer/PhotoViewerScreen').default,
  Backup: () => require('../screens/backup/BackupScreen').default,
  Upgrade: () => require('../screens/upgrade/UpgradeScreen').default,
};

/** Sheets and dialogs, drawn over the previous screen. */
export const MODAL_ROUTES = {
  QuickAdd: () => require('../screens/quickAdd/QuickAddSheet').default,
  RecordRepayment: () => require('../screens/recordRepayment/RecordRepaymentSheet').default,
  ShareMessage: () => require('../screens/shareMessage/ShareMessageSheet').default,
  SettleUp: () => require('../screens/settleUp/SettleUpSheet').default,
  MergePeople: () => require('../screens/sync/MergePeopleSheet').default,
  CurrencyPicker: () => require('../screens/modals/CurrencyPickerSheet').default,
  DateTimePicker: () => require('../screens/modals/DateTimePickerModal').default,
  OptionMenu: () => require('../screens/modals/OptionMenuSheet').default,
  Dialog: () => require('../screens/modals/DialogModal').default,
};
