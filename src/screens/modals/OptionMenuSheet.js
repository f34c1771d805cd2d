import GroupCard from '../../components/GroupCard';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import { useRouteResult } from '../../hooks/useRouteResult';

export default function OptionMenuSheet({ route }) {
  const { closeWithResult } = useRouteResult();
  const { title, subtitle, options } = route.params;
  return (
    <Sheet title={title} subtitle={subtitle}>
      <GroupCard>
        {options.map((option) => (
          <ListRow
            key={option.value}
            icon={option.icon}
            tone={option.isDestructive ? 'warning' : 'primary'}
            title={option.label}
            subtitle={option.subtitle}
            value={option.detail}
            isSelected={option.isSelected}
            trailing={null}
            onPress={() => closeWithResult(option.value)}
          />
        ))}
      </GroupCard>
    </Sheet>
  );
}
