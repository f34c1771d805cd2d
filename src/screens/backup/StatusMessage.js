import { View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import { useAnnouncement } from '../../components/useAnnouncement';

/** A centred icon, title and message above full-width `children`. It is announced, because the route does not change. */
export default function StatusMessage({ icon, tone, title, message, children }) {
  useAnnouncement(`${title}. ${message}`);

  return (
    <View className="grow justify-center">
      <View>
        <EmptyState icon={icon} tone={tone} title={title} message={message} />
      </View>
      <View className="gap-3">{children}</View>
    </View>
  );
}
