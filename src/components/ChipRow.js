import { ScrollView } from 'react-native';

/** One line of chips that scrolls to the edges of a parent with the 16-point screen margin. */
export default function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      className="-mx-4 -my-[3px] grow-0"
      contentContainerClassName="items-center gap-1.5 px-4 py-[3px]"
    >
      {children}
    </ScrollView>
  );
}
