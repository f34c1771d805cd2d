import { useEffect, useState } from 'react';
import { View } from 'react-native';
import AppText from '../../src/components/AppText';
import Chip from '../../src/components/Chip';
import GroupCard from '../../src/components/GroupCard';
import ListRow from '../../src/components/ListRow';
import SectionLabel from '../../src/components/SectionLabel';
import { getWallClock } from '../../src/domain/calendarDates';
import { useAppContext } from '../../src/hooks/useAppContext';
import { i18n } from '../../src/locales/i18n';
import { getReminderSchedule } from '../../src/services/reminders/reminderQueries';
import { buildReminderRequest } from '../../src/services/reminders/reminderRequests';
import {
  refreshNotificationPermission,
  useNotificationPermissionStore,
} from '../../src/store/notificationPermissionStore';

const PERMISSIONS = ['granted', 'denied', 'undetermined'];
const COLLAPSED_ROW_COUNT = 4;
const DEVICE_FIRE_DELAY_MS = 5000;

/** Returns the upcoming requests that the OS, or its fake, holds. */
async function listScheduledRequests(appContext) {
  await appContext.reconcileDerivedState();
  const pendingIds = (await appContext.notifications.listScheduled()).map(({ id }) => id);
  const { upcoming } = await getReminderSchedule(appContext);
  const formatOptions = { locale: appContext.getLocale().languageTag, timeZone: appContext.clock.getTimeZone() };
  return upcoming
    .filter(({ id }) => pendingIds.includes(id))
    .map((reminder) => buildReminderRequest(reminder, formatOptions));
}

function NotificationPreview({ notification, onRespond }) {
  const { title, subtitle, body, entryKind } = notification;
  return (
    <View className="gap-2.5 rounded-row bg-surface-raised p-3.5">
      <View>
        <AppText variant="rowTitle">{title}</AppText>
        {subtitle && <AppText variant="label">{subtitle}</AppText>}
        <AppText color="foreground-muted">{body}</AppText>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Chip label={i18n.t(`reminders.actions.complete.${entryKind}`)} onPress={() => onRespond('complete')} />
        <Chip label={i18n.t('reminders.actions.snooze')} onPress={() => onRespond('snooze')} />
        <Chip label="Open" onPress={() => onRespond('open')} />
      </View>
    </View>
  );
}

/** Lists and fires the scheduled reminders. On a phone they are real, so the OS shows them and owns the permission. */
export default function ReminderControls({ onClose }) {
  const appContext = useAppContext();
  const { notifications, clock } = appContext;
  const isFake = 'deliver' in notifications;
  const permission = useNotificationPermissionStore((state) => state.permission);
  const [requests, setRequests] = useState([]);
  const [notification, setNotification] = useState(null);
  const [isExpanded, setIsExpanded] = useState(false);

  useEffect(() => {
    listScheduledRequests(appContext).then(setRequests);
  }, [appContext, permission]);

  function setPermission(nextPermission) {
    notifications.setPermission(nextPermission);
    refreshNotificationPermission(appContext);
  }

  async function fireRequest(request) {
    if (isFake) {
      await notifications.schedule(request);
      setNotification(notifications.deliver(request.id));
      return;
    }
    await notifications.schedule({ ...request, fireAt: clock.getNow() + DEVICE_FIRE_DELAY_MS, wallClock: null });
    onClose();
  }

  function sendResponse(type) {
    notifications.respond(notification, type);
    onClose();
  }

  function formatFireAt({ fireAt }) {
    const { date, time } = getWallClock(fireAt, clock.getTimeZone());
    return `${date} ${time}`;
  }

  const visibleRequests = isExpanded ? requests : requests.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <View>
      <SectionLabel label="Reminders" count={requests.length} />
      <View className="gap-2">
        {isFake && (
          <View className="flex-row flex-wrap gap-2">
            {PERMISSIONS.map((name) => (
              <Chip key={name} label={name} isSelected={name === permission} onPress={() => setPermission(name)} />
            ))}
          </View>
        )}
        {notification && <NotificationPreview notification={notification} onRespond={sendResponse} />}
        <GroupCard>
          {requests.length === 0 && <ListRow title="Nothing is scheduled" />}
          {visibleRequests.map((request) => (
            <ListRow
              key={request.id}
              title={request.title}
              subtitle={formatFireAt(request)}
              value={isFake ? 'Fire' : 'Fire in 5 s'}
              onPress={() => fireRequest(request)}
            />
          ))}
          {visibleRequests.length < requests.length && (
            <ListRow title="Show all reminders" onPress={() => setIsExpanded(true)} />
          )}
        </GroupCard>
      </View>
    </View>
  );
}
