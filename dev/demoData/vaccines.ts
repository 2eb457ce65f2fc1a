import type {Client} from 'pg';

export const seedVaccines = async (_client: Client): Promise<void> => {};
