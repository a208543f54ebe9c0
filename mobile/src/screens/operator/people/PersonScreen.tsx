import { useTranslation } from 'react-i18next';

import { QueryView, Screen, ScrollBody, StackHeader } from '../../../components';
import { UserSummary, UserSummarySkeleton } from '../../../components/account/UserSummary';
import type { ScreenProps } from '../../../navigation/types';
import { usePerson } from '../../../queries/people';
import { ApplicationActions } from './ApplicationActions';
import { PersonDetails } from './PersonDetails';
import { PersonSkeleton } from './PersonSkeleton';
import { ResetCodeAction } from './ResetCodeAction';
import { StatusBadge } from './StatusBadge';
import { SuspensionActions } from './SuspensionActions';

export function PersonScreen({ route }: ScreenProps<'Person'>) {
  const { t } = useTranslation();
  const personQuery = usePerson(route.params.userId);
  const user = personQuery.data?.user;
  const header = (
    <StackHeader
      title={t('account.people.detailTitle')}
      trailing={user && <StatusBadge status={user.status} isOnHeader />}
    >
      {user ? <UserSummary user={user} /> : personQuery.isLoading && <UserSummarySkeleton />}
    </StackHeader>
  );
  return (
    <Screen header={header}>
      <QueryView query={personQuery} skeleton={<PersonSkeleton />}>
        {(person) => (
          <>
            <ScrollBody onRefresh={personQuery.refetch}>
              <PersonDetails person={person} />
              {person.allowedActions.includes('issue_reset_code') && <ResetCodeAction user={person.user} />}
              <SuspensionActions person={person} />
            </ScrollBody>
            <ApplicationActions person={person} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
