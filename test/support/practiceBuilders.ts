export const PRACTICE = {
  id: 'lindner',
  name: 'Dr. Lindner',
  phone: '+493023125101',
  email: 'rezepte@lindner.example',
};
