import type {Client} from 'pg';

export const seedDemoPharmacies = async (_client: Client): Promise<void> => {};
