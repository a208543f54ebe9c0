import type { DeletionBlocker } from '../../../src/services/api/generated';
import { buildApplication, buildPerson } from '../../factories/account';
import type { FakeState, Handlers } from '../types';

export function createAccountState() {
  return { application: buildApplication(), deletionBlockers: [] as DeletionBlocker[], person: buildPerson() };
}

function createSession(_request: unknown, state: FakeState) {
  return { accessToken: 'new-token', user: state.user };
}

export const accountHandlers: Handlers = {
  signIn: createSession,
  signUp: createSession,
  resetPassword: createSession,
  sendCode: () => ({ resendAfterSeconds: 60 }),
  updateMe: ({ body }, state) => (state.user = Object.assign({}, state.user, body)),
  changePassword: (_request, state) => (state.user = { ...state.user, hasPassword: true }),
  changeEmail: ({ body }, state) => (state.user = { ...state.user, email: body.email }),
  getApplication: (_request, state) => state.application,
  resubmitApplication: (_request, state) => (state.application = { ...state.application, status: 'submitted' }),
  listDeletionBlockers: (_request, state) => ({ items: state.deletionBlockers, nextCursor: null }),
  deleteMe: () => {},
  listPeople: (_request, state) => ({ items: [{ ...state.person.user, shopName: null }], nextCursor: null }),
  getPerson: (_request, state) => state.person,
  approveApplication: (_request, state) => state.person.user,
  rejectApplication: (_request, state) => state.person.user,
  suspendUser({ body }, { person }) {
    person.allowedActions = ['reinstate'];
    return (person.user = { ...person.user, status: 'suspended', statusNote: body.note });
  },
  reinstateUser(_request, { person }) {
    person.allowedActions = ['suspend'];
    return (person.user = { ...person.user, status: 'active', statusNote: null });
  },
  issueResetCode: () => ({ code: '004217', expiresAt: '2027-01-11T03:10:00Z' }),
};
