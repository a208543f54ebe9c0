import type { courier as english } from '../en/courier';

export const courier: typeof english = {};
