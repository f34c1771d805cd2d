import isEqual from 'fast-deep-equal';
import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { TONES } from '../../components/tones';
import EntryRow from '../shared/EntryRow';
import { getRowActions } from './rowActions';

function SwipeButton({ action, onPress }) {
  const { t } = useTranslation();
  const { color, subtleClass } = TONES[action.tone];
  return (
    <Pressable
      role="button"
      aria-label={t(action.labelKey)}
      onPress={onPress}
      className={`flex-1 items-center justify-center gap-0.5 rounded-row px-1 active:opacity-60 ${subtleClass}`}
    >
      <Icon name={action.icon} color={color} />
      <AppText variant="badge" color={color} allowFontScaling={false} className="text-center">
        {t(action.labelKey)}
      </AppText>
    </Pressable>
  );
}

function SwipeableEntryRow({ entry, isAmountHidden, onAction }) {
  const { t } = useTranslation();
  const swipeableRef = useRef(null);
  // The buttons mount only during a swipe. The id, unlike a flag, does not carry over when the list recycles the row.
  const [swipedEntryId, setSwipedEntryId] = useState(null);
  const isSwiped = swipedEntryId === entry.id;
  const actions = getRowActions(entry);

  // `reset` does not call `onSwipeableClose`, so a recycled row clears the id itself.
  if (swipedEntryId !== null && !isSwiped) setSwipedEntryId(null);
  useEffect(() => {
    swipeableRef.current.reset();
  }, [entry.id]);

  function runSwipeAction(name) {
    swipeableRef.current.close();
    onAction(name, entry);
  }

  function renderSwipeButtons() {
    return (
      <View className="w-[240px] flex-row gap-1.5 pl-1.5">
        {isSwiped &&
          actions.map((action) => (
            <SwipeButton key={action.name} action={action} onPress={() => runSwipeAction(action.name)} />
          ))}
      </View>
    );
  }

  return (
    <View className="pb-2">
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        rightThreshold={48}
        renderRightActions={renderSwipeButtons}
        onSwipeableOpenStartDrag={() => setSwipedEntryId(entry.id)}
        onSwipeableClose={() => setSwipedEntryId(null)}
      >
        <EntryRow
          entry={entry}
          isAmountHidden={isAmountHidden}
          onPress={() => !isSwiped && onAction('open', entry)}
          onLongPress={() => !isSwiped && onAction('showMenu', entry)}
          accessibilityActions={actions.map(({ name, labelKey }) => ({ name, label: t(labelKey) }))}
          onAccessibilityAction={(event) => onAction(event.nativeEvent.actionName, entry)}
        />
      </Swipeable>
    </View>
  );
}

// Each read returns new entry objects, so rows are compared by value.
export default memo(SwipeableEntryRow, isEqual);
