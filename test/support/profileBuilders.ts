export const buildProfile = (overrides = {}) => ({
  id: 'anna',
  name: 'Anna',
  birthDate: null,
  color: 'blue',
  createdAt: '2026-01-01T10:00:00.000Z',
  ...overrides,
});

export const ANNA = buildProfile();
export const BEN = buildProfile({id: 'ben', name: 'Ben', color: 'green'});
