import { View } from 'react-native';
import AppText from './AppText';
import IconTile from './IconTile';

const ACCENTS = [
  { icon: 'cash-outline', tone: 'lent', style: { left: -8, top: 14, transform: [{ rotate: '-12deg' }] } },
  { icon: 'cube-outline', tone: 'borrowed', style: { right: -8, bottom: 14, transform: [{ rotate: '12deg' }] } },
];

/** Fills a screen that has nothing to list. `hasAccents` adds the money and item tiles; `children` are actions. */
export default function EmptyState({ icon, tone = 'primary', hasAccents = false, title, message, children }) {
  return (
    <View className="grow items-center justify-center px-4 py-6">
      <View className={`mb-5 rounded-full border border-border ${hasAccents ? 'p-7' : 'p-4'}`}>
        <IconTile isRound icon={icon} tone={tone} size={hasAccents ? 104 : 76} />
        {hasAccents &&
          ACCENTS.map((accent) => (
            <View key={accent.icon} className="absolute" style={accent.style}>
              <IconTile icon={accent.icon} tone={accent.tone} />
            </View>
          ))}
      </View>
      <AppText role="heading" variant="heading" className="text-center">
        {title}
      </AppText>
      <AppText color="foreground-muted" className="mt-2 max-w-[290px] text-center">
        {message}
      </AppText>
      {children && <View className="mt-5 min-w-[170px] gap-1">{children}</View>}
    </View>
  );
}
