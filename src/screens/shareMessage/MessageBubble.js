import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import AppText from '../../components/AppText';
import { useColors } from '../../components/useColors';

/** The editable preview, drawn as an outgoing chat message. It grows with its text, and the sheet scrolls. */
export default function MessageBubble({ text, isEdited, onChangeText }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  // The height never shrinks, so that a shorter message does not move the tone picker from under the finger.
  const [minHeight, setMinHeight] = useState(0);
  const retainHeight = ({ nativeEvent }) => setMinHeight(Math.floor(nativeEvent.layout.height));

  return (
    <View className="gap-2 pl-7" style={{ minHeight }} onLayout={retainHeight}>
      <View
        className={`rounded-[20px] rounded-br-md border bg-primary-subtle ${isFocused ? 'border-primary' : 'border-primary-subtle'}`}
      >
        <TextInput
          multiline
          scrollEnabled={false}
          aria-label={t('shareMessage.text')}
          placeholder={t('shareMessage.placeholder')}
          placeholderTextColor={colors['foreground-muted']}
          cursorColor={colors.primary}
          selectionColor={colors.primary}
          maxFontSizeMultiplier={2}
          textAlignVertical="top"
          className="px-4 py-3.5 font-regular text-[17px] leading-[25px] text-foreground"
          value={text}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
      <AppText variant="caption" color="foreground-muted" className="text-right">
        {t(isEdited ? 'shareMessage.edited' : 'shareMessage.tapToEdit')}
      </AppText>
    </View>
  );
}
