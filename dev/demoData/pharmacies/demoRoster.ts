import type {Client} from 'pg';

export const renewDemoRoster = async (_client: Client, _currentTime: Date): Promise<void> => {};
