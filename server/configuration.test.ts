import { readConfiguration } from './configuration';

const DATABASE_URL = 'postgres://database.example/statistics';

it('needs only DATABASE_URL', () => {
  expect(readConfiguration({ DATABASE_URL })).toEqual({
    databaseUrl: DATABASE_URL,
    host: undefined,
    port: 3000,
    trustedProxyCount: 0,
    rateLimitPerMinute: 10_000,
  });
});

it.each([
  [{ DATABASE_URL: 'localhost' }, 'DATABASE_URL must start with postgres://'],
  [{ PORT: 'http' }, 'PORT must be an integer from 0 to 65535'],
  [{ TRUSTED_PROXY_COUNT: 'true' }, 'TRUSTED_PROXY_COUNT must be an integer'],
  [{ RATE_LIMIT_PER_MINUTE: '0' }, 'RATE_LIMIT_PER_MINUTE must be an integer from 1'],
])('names the invalid variable in %j', (environment, expectedMessage) => {
  expect(() => readConfiguration({ DATABASE_URL, ...environment })).toThrow(expectedMessage);
});
