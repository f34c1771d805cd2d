import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const SKELETON_OPACITIES = [0.7, 0.45, 0.2];

/** Skeleton rows, shown until the first read finishes so that the empty state never flashes. */
export default function LoadingState() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-2 py-4">
      {SKELETON_OPACITIES.map((opacity) => (
        <View key={opacity} className="h-[68px] rounded-row bg-surface-raised" style={{ opacity }} />
      ))}
    </View>
  );
}
