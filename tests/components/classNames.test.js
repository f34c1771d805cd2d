import '../../global.css';
import { Lang, parse } from '@ast-grep/napi';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import fs from 'node:fs';
import path from 'node:path';
import { Pressable, StyleSheet, View } from 'react-native';
import AppText from '../../src/components/AppText';
import { ColorsProvider } from '../../src/components/useColors';
import { COLORS } from '../../src/constants/theme';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

// Matches the strings of a prop, variable, property or parameter whose name contains "class", except compared ones.
const CLASS_STRING_RULE = {
  kind: 'string_fragment',
  inside: {
    stopBy: 'end',
    regex: '(?i)^\\w*class\\w* ?[=:]',
    any: ['jsx_attribute', 'variable_declarator', 'pair', 'object_assignment_pattern'].map((kind) => ({ kind })),
  },
  not: { inside: { kind: 'binary_expression', stopBy: 'end' } },
};

function listClassNames() {
  const filePaths = fs.readdirSync(SOURCE_DIRECTORY, { recursive: true }).filter((name) => name.endsWith('.js'));
  const classNames = filePaths
    .map((filePath) => parse(Lang.JavaScript, fs.readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8')))
    .flatMap((syntaxTree) => syntaxTree.root().findAll({ rule: CLASS_STRING_RULE }))
    .flatMap((node) => node.text().split(' '));
  return [...new Set(classNames)].filter(Boolean);
}

function getStyle(element) {
  return StyleSheet.flatten(element.props.style) ?? {};
}

/** Returns the native style of a pressed control with `className`, so that `active:` classes apply too. */
function getPressedStyle(className) {
  const { getByRole, unmount } = render(<Pressable role="button" className={className} />);
  fireEvent(getByRole('button'), 'pressIn');
  const style = getStyle(getByRole('button'));
  unmount();
  return style;
}

beforeEach(() => colorScheme.set('light'));

test('finds the class names of props, variables and variant tables', () => {
  expect(listClassNames()).toEqual(expect.arrayContaining(['max-w-content', 'basis-[45%]', 'tracking-[1px]']));
});

test('gives every class name in src a native style', () => {
  const hasNativeStyle = (className) => Object.values(getPressedStyle(className)).some((value) => value !== undefined);

  expect(listClassNames().filter((className) => !hasNativeStyle(className))).toEqual([]);
});

test.each(['light', 'dark'])('resolves every colour class to its token in the %s theme', (theme) => {
  colorScheme.set(theme);

  const colorClasses = listClassNames()
    .map((className) => ({ className, token: className.match(/(?:bg|border|text)-(.+)/)?.[1] }))
    .filter(({ token }) => token in COLORS[theme]);

  expect(colorClasses.map(({ className }) => Object.values(getPressedStyle(className)))).toEqual(
    colorClasses.map(({ token }) => [COLORS[theme][token].toLowerCase()]),
  );
});

test('selects a weight by font family alone, because Android would otherwise use the system font', () => {
  expect(getPressedStyle('font-bold')).toEqual({ fontFamily: 'SpaceGrotesk_700Bold' });
});

test('changes the text colour together with the background colour', () => {
  render(
    <ColorsProvider>
      <View testID="card" className="bg-surface">
        <AppText>Sam</AppText>
      </View>
    </ColorsProvider>,
  );

  act(() => colorScheme.set('dark'));

  expect(screen.getByTestId('card')).toHaveStyle({ backgroundColor: '#0f0e0b' });
  expect(screen.getByText('Sam')).toHaveStyle({ color: '#F8F5EC' });
});
