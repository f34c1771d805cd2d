import { View } from 'react-native';
import CardHeading from './CardHeading';

export default function FileCard({ fileName, caption }) {
  return (
    <View accessible className="rounded-row border border-border bg-surface p-3.5">
      <CardHeading icon="document-outline" title={fileName} caption={caption} />
    </View>
  );
}
