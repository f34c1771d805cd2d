import { memo } from 'react';
import { Text } from 'react-native';
import { useColors } from './useColors';

const CLASSES_BY_VARIANT = {
  title: 'font-bold text-[28px] leading-[34px] tracking-[-0.5px]',
  heading: 'font-bold text-[20px] leading-[26px]',
  rowTitle: 'font-bold text-[16px] leading-[21px]',
  label: 'font-medium text-[15px] leading-[20px]',
  body: 'font-regular text-[15px] leading-[21px]',
  caption: 'font-regular text-[13px] leading-[18px]',
  captionStrong: 'font-bold text-[13px] leading-[18px]',
  chip: 'font-medium text-[14px] leading-[18px]',
  section: 'font-bold text-[12px] leading-[16px] uppercase tracking-[1px]',
  badge: 'font-bold text-[11px] leading-[15px]',
  custom: 'font-bold',
};

/** All text. `color` is a theme token; `className` is for layout and alignment only. */
function AppText({ variant = 'body', color = 'foreground', className = '', style, ...textProps }) {
  const colors = useColors();
  return (
    <Text
      className={`${CLASSES_BY_VARIANT[variant]} ${className}`}
      style={[{ color: colors[color] }, style]}
      maxFontSizeMultiplier={2}
      {...textProps}
    />
  );
}

export default memo(AppText);
