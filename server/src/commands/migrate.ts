import {parseConfiguration} from '../configuration';
import {applyMigrations} from '../database/migrations';
import {runCommand} from './runCommand';

runCommand(async () => {
  const names = await applyMigrations(parseConfiguration(process.env).databaseUrl);
  console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'The schema is up to date');
});
