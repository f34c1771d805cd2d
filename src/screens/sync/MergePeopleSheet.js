import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import GroupCard from '../../components/GroupCard';
import { playSaveHaptic } from '../../components/haptics';
import InlineError from '../../components/InlineError';
import Sheet from '../../components/Sheet';
import { getWallClock } from '../../domain/calendarDates';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useRouteResult } from '../../hooks/useRouteResult';
import { getMergePreview, markPeopleDistinct, mergePeople } from '../../services/sync/mergePeople';
import { useLedgerStore } from '../../store/ledgerStore';
import { showSnackbar } from '../../store/snackbarStore';
import QueryState from '../shared/QueryState';

function PersonSummary({ person }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const timeZone = useLedgerStore((state) => state.timeZone);
  const date = formatDate(getWallClock(person.createdAt, timeZone).date);
  return (
    <View accessible className="flex-row items-center gap-3 border-t border-border py-3">
      <Avatar name={person.name} />
      <View className="flex-1">
        <AppText variant="rowTitle" numberOfLines={2}>
          {person.name}
        </AppText>
        <AppText variant="caption" color="foreground-muted">
          {t('mergePeople.personSummary', { count: person.entryCount, date })}
        </AppText>
        {person.note !== null && (
          <AppText variant="caption" color="foreground-muted" numberOfLines={2}>
            {person.note}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** Takes the route params `personId` and `otherPersonId`. Its result is the id of the person kept by a merge. */
export default function MergePeopleSheet({ navigation, route }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { runAction, isRunning, error } = useAction();
  const { closeWithResult } = useRouteResult();
  const { personId, otherPersonId } = route.params;
  const query = useLedgerQuery(getMergePreview, [personId, otherPersonId]);
  const people = query.data;

  function confirmMerge() {
    runAction(async (appContext) => {
      const keptPersonId = await mergePeople(appContext, personId, otherPersonId);
      playSaveHaptic();
      showSnackbar({ message: t('mergePeople.merged') });
      closeWithResult(keptPersonId);
    });
  }

  function keepSeparate() {
    runAction(async (appContext) => {
      await markPeopleDistinct(appContext, personId, otherPersonId);
      navigation.goBack();
    });
  }

  if (people?.length !== 2) {
    return (
      <Sheet title={t('mergePeople.title')}>
        <QueryState query={query}>
          <EmptyState
            icon="people-outline"
            title={t('mergePeople.missingTitle')}
            message={t('mergePeople.missingMessage')}
          />
        </QueryState>
      </Sheet>
    );
  }

  const errorMessage = error?.code === 'noteTooLong' ? t('mergePeople.notesTooLong') : formatError(error);
  const footer = (
    <>
      <InlineError message={errorMessage} />
      <Button icon="git-merge-outline" label={t('mergePeople.confirm')} isBusy={isRunning} onPress={confirmMerge} />
      <Button variant="secondary" label={t('mergePeople.keepSeparate')} onPress={keepSeparate} />
    </>
  );
  return (
    <Sheet title={t('mergePeople.title')} footer={footer}>
      <GroupCard>
        {people.map((person) => (
          <PersonSummary key={person.id} person={person} />
        ))}
      </GroupCard>
      <AppText color="foreground-muted" className="px-1 pb-1">
        {t('mergePeople.explanation')}
      </AppText>
    </Sheet>
  );
}
