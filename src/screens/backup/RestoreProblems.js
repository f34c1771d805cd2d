import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';

/** Names the records and photos of a restore `summary` that cannot be restored. */
export default function RestoreProblems({ summary }) {
  const { t } = useTranslation();
  const countsByProblem = { invalidRecords: summary.invalidRecordCount, missingPhotos: summary.missingPhotoCount };
  return Object.entries(countsByProblem)
    .filter(([, count]) => count > 0)
    .map(([problem, count]) => (
      <Banner
        key={problem}
        tone="warning"
        icon="alert-circle-outline"
        message={t(`backup.problems.${problem}`, { count })}
      />
    ));
}
