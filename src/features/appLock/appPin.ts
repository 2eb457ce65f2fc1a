import {z} from 'zod';

import {createMutex} from '../../shared/concurrency/mutex';
import {MINUTE_MS} from '../../shared/datetime/localDate';
import type {Dependencies} from '../../shared/dependencies/dependencies';
import type {SecureStorage} from '../../shared/dependencies/securityServices';

export const PIN_LENGTH = 6;

const SECRET_KEY = 'appPin';
const SALT_BYTE_COUNT = 16;
const SCRYPT_COST = {N: 2 ** 14, r: 8, p: 1};

/** Indexed by the number of consecutive failures. The last value applies to all further ones. */
const DELAY_MINUTES = [0, 0, 0, 0, 0, 1, 5, 15, 30];

const pinRecordSchema = z.object({
  salt: z.array(z.number()),
  hash: z.array(z.number()),
  failureCount: z.int().nonnegative(),
});

type PinRecord = z.infer<typeof pinRecordSchema>;

export type AppPin = {
  /** Rejects when secure storage fails. */
  hasPin: () => Promise<boolean>;
  savePin: (pin: string) => Promise<void>;
  /** During a delay, it returns false for every `pin` and counts no failure. */
  verifyPin: (pin: string) => Promise<boolean>;
  getRemainingDelayMs: () => Promise<number>;
};

export const deleteAppPin = (secureStorage: SecureStorage): Promise<void> =>
  secureStorage.deleteSecret(SECRET_KEY);

export const createAppPin = ({clock, encryption, secureStorage}: Dependencies): AppPin => {
  const runExclusive = createMutex();
  // Setting the clock does not affect monotonic time, and a restart begins the delay again.
  let delayStartMs = clock.getMonotonicMs();

  const readRecord = async (): Promise<PinRecord | null> => {
    const json = await secureStorage.readSecret(SECRET_KEY);
    return json === null ? null : pinRecordSchema.parse(JSON.parse(json));
  };

  const writeRecord = (record: PinRecord): Promise<void> =>
    secureStorage.writeSecret(SECRET_KEY, JSON.stringify(record));

  const hashPin = async (pin: string, salt: number[]): Promise<number[]> =>
    Array.from(await encryption.deriveKey(pin, Uint8Array.from(salt), SCRYPT_COST));

  const computeRemainingDelayMs = (failureCount: number): number => {
    const delayMs = DELAY_MINUTES[Math.min(failureCount, DELAY_MINUTES.length - 1)] * MINUTE_MS;
    return Math.max(0, delayStartMs + delayMs - clock.getMonotonicMs());
  };

  const verifyPin = async (pin: string): Promise<boolean> => {
    const record = await readRecord();
    if (!record || computeRemainingDelayMs(record.failureCount) > 0) {
      return false;
    }
    // The attempt is counted first, so that terminating the app cannot discard a failure.
    await writeRecord({...record, failureCount: record.failureCount + 1});
    delayStartMs = clock.getMonotonicMs();
    const isCorrect = (await hashPin(pin, record.salt)).join() === record.hash.join();
    if (isCorrect) {
      await writeRecord({...record, failureCount: 0});
    }
    return isCorrect;
  };

  return {
    hasPin: async () => (await readRecord()) !== null,
    savePin: async pin => {
      const salt = Array.from(await encryption.createRandomBytes(SALT_BYTE_COUNT));
      await writeRecord({salt, hash: await hashPin(pin, salt), failureCount: 0});
    },
    verifyPin: pin => runExclusive(() => verifyPin(pin)),
    getRemainingDelayMs: async () =>
      computeRemainingDelayMs((await runExclusive(readRecord))?.failureCount ?? 0),
  };
};
