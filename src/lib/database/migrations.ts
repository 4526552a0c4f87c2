import { INITIAL_SCHEMA } from './initial-schema';

/** Entry N moves `user_version` from N to N + 1. Append only: a released entry never changes. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];
