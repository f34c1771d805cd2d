import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useOpenRoute } from '../../hooks/useRouteResult';
import { getDuplicatePeople } from '../../services/sync/mergePeople';

/** Offers on Person Detail to merge the person with another of the same name. Renders nothing when there is none. */
export default function MergePeopleCard({ person }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openRoute = useOpenRoute();
  const duplicate = useLedgerQuery(getDuplicatePeople, person.id).data?.[0];
  if (!duplicate) return null;

  async function reviewMerge() {
    const keptPersonId = await openRoute('MergePeople', { personId: person.id, otherPersonId: duplicate.id });
    if (keptPersonId) navigation.setParams({ personId: keptPersonId });
  }

  return (
    <Banner
      icon="people-outline"
      message={t('mergePeople.offer')}
      actionLabel={t('mergePeople.review')}
      onAction={reviewMerge}
    />
  );
}
