import type {Migration} from '../../../shared/database/database';

export const REMINDERS_MIGRATION: Migration = [];
