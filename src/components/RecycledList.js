import { FlashList } from '@shopify/flash-list';

// By default the first layout adds two rows per render and measuring pass, so one screen takes five or more passes.
const OVERRIDE_PROPS = { initialDrawBatchSize: 16 };

// Keeping the visible rows in place would put a row inserted at the top out of view.
const CONTENT_POSITION = { disabled: true };

/** A FlashList with the app's screen margin and keyboard behaviour. `bottomPadding` keeps the last row reachable. */
export default function RecycledList({ bottomPadding = 0, ...listProps }) {
  return (
    <FlashList
      overrideProps={OVERRIDE_PROPS}
      maintainVisibleContentPosition={CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomPadding }}
      {...listProps}
    />
  );
}
