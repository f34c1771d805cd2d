const REPAY = { name: 'repay', icon: 'add-circle-outline', labelKey: 'actions.recordRepayment', tone: 'lent' };
const COMPLETE = { name: 'complete', icon: 'checkmark-done-outline', labelKey: 'actions.markReturned', tone: 'lent' };
const MESSAGE = { name: 'message', icon: 'chatbubble-outline', labelKey: 'actions.message', tone: 'borrowed' };
const MORE_TIME = { name: 'changeDueDate', icon: 'time-outline', labelKey: 'actions.moreTime', tone: 'primary' };
const SET_DATE = { name: 'changeDueDate', icon: 'calendar-outline', labelKey: 'actions.setDate', tone: 'primary' };

/** Returns the actions that a swipe, a long press and a screen reader offer for an open entry. */
export function getRowActions(entry) {
  return [entry.kind === 'money' ? REPAY : COMPLETE, MESSAGE, entry.dueOn ? MORE_TIME : SET_DATE];
}
