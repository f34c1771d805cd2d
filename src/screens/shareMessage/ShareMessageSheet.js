import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { playSaveHaptic } from '../../components/haptics';
import InlineError from '../../components/InlineError';
import SegmentedControl from '../../components/SegmentedControl';
import Sheet from '../../components/Sheet';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatters } from '../../hooks/useFormatters';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { getMessages, MESSAGE_TONES, shareMessage } from '../../services/messages/messages';
import EntryNotFoundState from '../shared/EntryNotFoundState';
import PersonNotFoundState from '../shared/PersonNotFoundState';
import QueryState from '../shared/QueryState';
import { useEntryText } from '../shared/useEntryText';
import MessageBubble from './MessageBubble';
import { useMessageDraft } from './useMessageDraft';

function MessageForm({ personName, messagesByTone }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { getPersonName } = useEntryText();
  const { runAction, error } = useAction();
  const { tone, text, isEdited, changeTone, setText } = useMessageDraft(messagesByTone);
  const [copiedText, setCopiedText] = useState(null);
  const [sharedText, setSharedText] = useState(null);
  const isBlank = text.trim() === '';
  const isCopied = text === copiedText;
  useDiscardGuard(isEdited && !isBlank && !isCopied && text !== sharedText);

  async function copyText() {
    await setStringAsync(text);
    setCopiedText(text);
    playSaveHaptic();
    AccessibilityInfo.announceForAccessibility(t('shareMessage.copied'));
  }

  // The sheet stays open, because the user may have cancelled the system share sheet.
  async function shareText(appContext) {
    Keyboard.dismiss();
    await shareMessage(appContext, text);
    setSharedText(text);
  }

  const footer = (
    <>
      <InlineError message={formatError(error)} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          icon={isCopied ? 'checkmark' : 'copy-outline'}
          label={t(isCopied ? 'shareMessage.copied' : 'shareMessage.copy')}
          isDisabled={isBlank}
          onPress={() => runAction(copyText)}
          className="min-w-[128px] grow"
        />
        <Button
          icon="share-outline"
          label={t('shareMessage.share')}
          isDisabled={isBlank}
          onPress={() => runAction(shareText)}
          className="grow-[20]"
        />
      </View>
    </>
  );
  return (
    <Sheet title={t('shareMessage.title', { name: getPersonName({ personName }) })} footer={footer}>
      <SegmentedControl
        label={t('shareMessage.tone')}
        options={MESSAGE_TONES.map((value) => ({ value, label: t(`shareMessage.tones.${value}.label`) }))}
        value={tone}
        onChange={changeTone}
      />
      <AppText variant="caption" color="foreground-muted" className="text-center">
        {t(`shareMessage.tones.${tone}.description`)}
      </AppText>
      <MessageBubble text={text} isEdited={isEdited} onChangeText={setText} />
    </Sheet>
  );
}

/** The route's params are `{ entryId }` for one entry, or `{ personId }` for everything open with a person. */
export default function ShareMessageSheet({ route }) {
  const { t } = useTranslation();
  const query = useLedgerQuery(getMessages, route.params);
  if (query.data) return <MessageForm {...query.data} />;
  return (
    <Sheet title={t('actions.message')}>
      <QueryState query={query}>{route.params.entryId ? <EntryNotFoundState /> : <PersonNotFoundState />}</QueryState>
    </Sheet>
  );
}
