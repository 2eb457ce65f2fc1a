export const PARENT = {
  id: 'sample-parent',
  name: 'Miriam',
  birthDate: '1983-04-12',
  color: 'magenta',
} as const;
export const CHILD = {
  id: 'sample-child',
  name: 'Jonas',
  birthDate: '2020-09-03',
  color: 'green',
} as const;
export const GRANDPARENT = {
  id: 'sample-grandparent',
  name: 'Opa Karl',
  birthDate: '1949-02-27',
  color: 'orange',
} as const;
