import type {Client} from 'pg';

export const seedDemoNews = async (_client: Client, _currentTime: Date): Promise<void> => {};
