import type { complaints as english } from '../en/complaints';

export const complaints: typeof english = {};
