import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { listPeople, type Role, type UserStatus } from '../services/api/generated';
import {
  getPersonOptions,
  issueResetCodeMutation,
  listPeopleQueryKey,
  reinstateUserMutation,
  suspendUserMutation,
} from '../services/api/generated/@tanstack/react-query.gen';
import { createCursorQueryOptions } from './cursorQuery';
import { OPERATOR_ACTION_OPTIONS } from './queue';

export type PeopleFilter = { query?: string; role?: Role; status?: UserStatus };

export function usePeople(filter: PeopleFilter) {
  return useInfiniteQuery({
    ...createCursorQueryOptions(listPeopleQueryKey({ query: filter }), ({ cursor, signal }) =>
      listPeople({ query: { ...filter, cursor }, signal }),
    ),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function usePerson(userId: string) {
  return useQuery({ ...getPersonOptions({ path: { id: userId } }), gcTime: 0 });
}

export function useSuspendUser() {
  return useMutation({ ...suspendUserMutation(), ...OPERATOR_ACTION_OPTIONS });
}

export function useReinstateUser() {
  return useMutation({ ...reinstateUserMutation(), ...OPERATOR_ACTION_OPTIONS });
}

export function useIssueResetCode() {
  return useMutation({ ...issueResetCodeMutation(), ...OPERATOR_ACTION_OPTIONS });
}
