import {parseConfiguration} from '../../../server/src/configuration';

it.each([
  [{}, 'DATABASE_URL is required'],
  [{DATABASE_URL: 'mysql://localhost/apobell'}, 'DATABASE_URL must start with postgres://'],
  [
    {DATABASE_URL: 'postgres://localhost/apobell', PORT: 'http'},
    'PORT must be between 0 and 65535, received http',
  ],
])('refuses the configuration %j', (environment, expectedMessage) => {
  expect(() => parseConfiguration(environment)).toThrow(expectedMessage);
});
