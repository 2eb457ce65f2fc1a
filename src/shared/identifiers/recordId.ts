import {v4 as createUuid} from 'uuid';

export const createRecordId = (): string => createUuid();
