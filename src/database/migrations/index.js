import { createTables } from './001_createTables';

/**
 * Each migration is a list of SQL statements, and entry N produces schema
 * version N + 1. Append to this list; never edit a migration that has shipped.
 */
export const MIGRATIONS = [createTables];
