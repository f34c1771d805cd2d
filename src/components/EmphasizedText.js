import AppText from './AppText';

// The caption shares the space above the keyboard with a form.
const MAX_FONT_SCALE = 1.4;

function splitAtPhrases(text, [phrase, ...otherPhrases]) {
  if (phrase === undefined) return [{ text }];
  const index = phrase === '' ? -1 : text.lastIndexOf(phrase);
  if (index === -1) return splitAtPhrases(text, otherPhrases);
  return [
    ...splitAtPhrases(text.slice(0, index), otherPhrases),
    { text: phrase, isEmphasized: true },
    ...splitAtPhrases(text.slice(index + phrase.length), otherPhrases),
  ];
}

/** A centred caption that sets `phrases` in bold. It parses no markup, so user text stays as typed. */
export default function EmphasizedText({ text, phrases }) {
  return (
    <AppText
      variant="caption"
      color="foreground-muted"
      numberOfLines={3}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className="text-center"
    >
      {splitAtPhrases(text, phrases).map((part, index) =>
        part.isEmphasized ? (
          <AppText key={index} variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {part.text}
          </AppText>
        ) : (
          part.text
        ),
      )}
    </AppText>
  );
}
