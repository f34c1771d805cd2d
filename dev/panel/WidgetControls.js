import { useState, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import Button from '../../src/components/Button';
import Chip from '../../src/components/Chip';
import SectionLabel from '../../src/components/SectionLabel';
import TextField from '../../src/components/TextField';
import { isAppLink } from '../../src/domain/links';
import { getWidgetContent } from '../../src/domain/snapshots';
import { useAppContext } from '../../src/hooks/useAppContext';
import CountsPreview from '../../src/screens/widgetPrivacy/CountsPreview';
import NextDuePreview from '../../src/screens/widgetPrivacy/NextDuePreview';
import { useLedgerStore } from '../../src/store/ledgerStore';

const EXAMPLE_LINKS = {
  'Quick Add link': 'lendkeep://add?person=Sam&amount=20.50&title=Dinner&due=oneWeek',
  'Overdue link': 'lendkeep://overdue',
  'Balance link': 'lendkeep://balance?person=Sam',
};

export default function WidgetControls({ onClose }) {
  const { widgets, shortcuts } = useAppContext();
  const today = useLedgerStore((state) => state.today);
  const content = getWidgetContent(useSyncExternalStore(widgets.subscribe, widgets.getSnapshot), today);
  const [url, setUrl] = useState('lendkeep://');

  function openLink() {
    onClose();
    shortcuts.sendLink(url);
  }

  return (
    <View>
      <SectionLabel label="Widgets, from the published snapshot" />
      <View className="gap-2">
        <View className="items-start">
          <CountsPreview content={content} />
        </View>
        <NextDuePreview content={content} />
      </View>

      <SectionLabel label="Links" />
      <View className="gap-2">
        <View className="flex-row flex-wrap gap-2">
          {Object.entries(EXAMPLE_LINKS).map(([label, exampleUrl]) => (
            <Chip key={label} label={label} onPress={() => setUrl(exampleUrl)} />
          ))}
        </View>
        <TextField
          isLabelHidden
          label="Link"
          value={url}
          onChangeText={setUrl}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Button isSmall variant="secondary" label="Open link" isDisabled={!isAppLink(url)} onPress={openLink} />
      </View>
    </View>
  );
}
