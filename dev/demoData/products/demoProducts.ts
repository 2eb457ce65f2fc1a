import type {Client} from 'pg';

export const seedDemoProducts = async (_client: Client, _currentTime: Date): Promise<void> => {};
