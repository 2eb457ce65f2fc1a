/** `unsupportedLock`: the phone has a screen lock that the system prompt cannot use. */
export type AuthenticationAvailability = 'available' | 'unsupportedLock' | 'noLock';

export type DeviceAuthentication = {
  getAvailability: () => Promise<AuthenticationAvailability>;
  /** Never rejects: a lockout or a cancellation by the system is `failed`. */
  authenticateUser: (labels: {
    prompt: string;
    cancel: string;
    /** The iOS button that switches from biometrics to the phone's passcode. */
    passcodeFallback: string;
  }) => Promise<'succeeded' | 'cancelled' | 'failed'>;
};

export type SecureStorage = {
  /** Returns null for a missing secret, and rejects for an unreadable one. */
  readSecret: (key: string) => Promise<string | null>;
  writeSecret: (key: string, value: string) => Promise<void>;
  deleteSecret: (key: string) => Promise<void>;
};

export type ScryptCost = {N: number; r: number; p: number};

type CipherInput = {
  key: Uint8Array;
  nonce: Uint8Array;
  associatedData: Uint8Array;
  data: Uint8Array;
};

export type Encryption = {
  createRandomBytes: (byteCount: number) => Promise<Uint8Array>;
  /** Derives a 32-byte key with scrypt. */
  deriveKey: (password: string, salt: Uint8Array, cost: ScryptCost) => Promise<Uint8Array>;
  /** AES-256-GCM. The result ends with the 16-byte authentication tag. */
  encryptData: (input: CipherInput) => Promise<Uint8Array>;
  /** Rejects when the authentication tag does not match. */
  decryptData: (input: CipherInput) => Promise<Uint8Array>;
};
