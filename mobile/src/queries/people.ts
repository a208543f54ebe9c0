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
import { invalidateTags } from './queryClient';

export type PeopleFilter = { query?: string; role?: Role; status?: UserStatus };

// A refusal usually means that another operator acted first, so it refetches too.
const ACTION_OPTIONS = { onSettled: () => invalidateTags('people', 'queue'), meta: { skipErrorToast: true } };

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
  return useMutation({ ...suspendUserMutation(), ...ACTION_OPTIONS });
}

export function useReinstateUser() {
  return useMutation({ ...reinstateUserMutation(), ...ACTION_OPTIONS });
}

export function useIssueResetCode() {
  return useMutation({ ...issueResetCodeMutation(), ...ACTION_OPTIONS });
}
