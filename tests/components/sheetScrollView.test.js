import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput, View } from 'react-native';
import InlineError from '../../src/components/InlineError';
import SheetScrollView from '../../src/components/SheetScrollView';

const { scrollTo } = ScrollView.prototype;

function createMeasureLayout({ top, height }) {
  return (_ancestor, onSuccess) => onSuccess(0, top, 300, height);
}

function resizeViewport(height) {
  fireEvent(screen.getByTestId('sheetScrollView'), 'layout', { nativeEvent: { layout: { height } } });
}

/** Renders a body with one input at `frame`, focuses it and returns its element. */
function renderFocusedInput(frame) {
  render(
    <SheetScrollView>
      <TextInput aria-label="Note" />
    </SheetScrollView>,
  );
  const target = { measureLayout: createMeasureLayout(frame) };
  fireEvent(screen.getByLabelText('Note'), 'focus', { target });
  return target;
}

beforeEach(() => scrollTo.mockClear());

test('scrolls to the focused input when the keyboard shrinks the body', () => {
  renderFocusedInput({ top: 200, height: 48 });

  resizeViewport(180);

  expect(scrollTo).toHaveBeenCalledWith({ y: 76, animated: false });
});

test('does not scroll while the focused input is visible', () => {
  renderFocusedInput({ top: 60, height: 48 });

  resizeViewport(180);

  expect(scrollTo).not.toHaveBeenCalled();
});

test('keeps the offset within an input that is taller than the body', () => {
  renderFocusedInput({ top: 100, height: 600 });
  fireEvent.scroll(screen.getByTestId('sheetScrollView'), { nativeEvent: { contentOffset: { y: 300 } } });

  resizeViewport(180);

  expect(scrollTo).not.toHaveBeenCalled();
});

test('does not scroll to an input that has lost focus', () => {
  const target = renderFocusedInput({ top: 200, height: 48 });
  fireEvent(screen.getByLabelText('Note'), 'blur', { target });

  resizeViewport(180);

  expect(scrollTo).not.toHaveBeenCalled();
});

test('scrolls to an error below the visible rows', async () => {
  render(
    <SheetScrollView>
      <InlineError message="Choose a person." />
    </SheetScrollView>,
  );
  resizeViewport(180);
  View.prototype.measureLayout.mockImplementationOnce(createMeasureLayout({ top: 256, height: 18 }));

  fireEvent(await screen.findByRole('alert'), 'layout');

  expect(scrollTo).toHaveBeenCalledWith({ y: 102, animated: false });
});
