import type {Migration} from '../../../shared/database/database';

export const MEDICATIONS_MIGRATION: Migration = [];
