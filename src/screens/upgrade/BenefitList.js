import { useTranslation } from 'react-i18next';
import GroupCard from '../../components/GroupCard';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import { FREE_TIER_LIMITS } from '../../constants/limits';
import { useAppContext } from '../../hooks/useAppContext';

const BENEFITS = [
  { name: 'people', icon: 'people-outline' },
  { name: 'openEntries', icon: 'albums-outline' },
  { name: 'future', icon: 'sparkles-outline' },
];
const FAMILY_BENEFIT = { name: 'family', icon: 'heart-outline' };

export default function BenefitList({ isPro }) {
  const { t } = useTranslation();
  const { billing } = useAppContext();
  const benefits = billing.supportsFamilySharing ? [...BENEFITS, FAMILY_BENEFIT] : BENEFITS;
  return (
    <GroupCard>
      {benefits.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`upgrade.benefits.${name}.title`)}
          subtitle={t(`upgrade.benefits.${name}.detail`, { context: isPro ? 'pro' : undefined, ...FREE_TIER_LIMITS })}
          trailing={isPro ? <Icon name="checkmark-circle" size={22} color="lent" /> : null}
        />
      ))}
    </GroupCard>
  );
}
