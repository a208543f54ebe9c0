import { randomInt } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Role, UserResponse } from '../../mobile/src/services/api/generated';
import { createApi, type Api } from './api';
import { BACKEND_DIRECTORY } from './server';

export type SignUpRole = Exclude<Role, 'operator'>;

type Credentials = { identifier: string; password: string };

export type Account = Credentials & { user: UserResponse; token: string; api: Api };

function readSeededCredentials(role: Role, index: number): Credentials {
  const accountsPath = path.join(BACKEND_DIRECTORY, 'dev/accounts.json');
  const accounts: (Credentials & { role: Role })[] = JSON.parse(readFileSync(accountsPath, 'utf8'));
  const account = accounts.filter((candidate) => candidate.role === role)[index];
  if (!account) throw new Error(`${accountsPath} has no ${role} at index ${index}`);
  return { identifier: account.identifier, password: account.password };
}

export async function signInSeededAccount(apiUrl: string, role: Role, index: number): Promise<Account> {
  const credentials = readSeededCredentials(role, index);
  const { accessToken, user } = await createApi(apiUrl).signIn({ body: credentials });
  return { ...credentials, user, token: accessToken, api: createApi(apiUrl, accessToken) };
}

export async function signUpAccount(apiUrl: string, role: SignUpRole, name: string): Promise<Account> {
  const credentials = { identifier: `0857${randomInt(10_000_000, 100_000_000)}`, password: 'e2e-password-1' };
  const { accessToken, user } = await createApi(apiUrl).signUp({ body: { ...credentials, role, name } });
  return { ...credentials, user, token: accessToken, api: createApi(apiUrl, accessToken) };
}
