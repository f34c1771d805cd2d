import { useState } from 'react';
import { Pressable, View } from 'react-native';
import Icon from '../../src/components/Icon';
import IconButton from '../../src/components/IconButton';
import ScrollScreen from '../../src/components/ScrollScreen';
import TabHeader from '../../src/components/TabHeader';
import BillingControls from './BillingControls';
import ReminderControls from './ReminderControls';
import ScenarioControls from './ScenarioControls';
import SyncControls from './SyncControls';
import WidgetControls from './WidgetControls';

/** A handle at the left edge that opens the controls of the fakes. It is outside the navigator. */
export default function DevPanel() {
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open dev panel"
        onPress={() => setIsOpen(true)}
        className="absolute left-0 top-1/2 h-12 w-4 items-center justify-center rounded-r-lg bg-primary-subtle"
      >
        <Icon name="construct" size={11} />
      </Pressable>
    );
  }

  const header = (
    <TabHeader caption="Not part of the release" title="Dev panel">
      <IconButton icon="close" label="Close dev panel" onPress={closePanel} />
    </TabHeader>
  );
  return (
    <View className="absolute inset-0">
      <ScrollScreen header={header}>
        <ScenarioControls onClose={closePanel} />
        <ReminderControls onClose={closePanel} />
        <WidgetControls onClose={closePanel} />
        <BillingControls onClose={closePanel} />
        <SyncControls onClose={closePanel} />
      </ScrollScreen>
    </View>
  );
}
