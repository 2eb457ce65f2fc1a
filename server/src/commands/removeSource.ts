import {runWriteTransaction} from '../database/writeTransaction';
import {deleteRoster} from '../duties/rosterWriter';
import {deleteUnusedPharmacies} from '../pharmacies/pharmacyWriter';
import {deleteSource, listSources} from '../sources/sourceRepository';

/** Removes a source and returns a summary. Only duties record their source, so other data stays. */
export const removeSource = (databaseUrl: string, kind: string, name: string): Promise<string> =>
  runWriteTransaction(databaseUrl, async client => {
    const names = (await listSources(client))
      .filter(source => source.kind === kind)
      .map(source => source.name);
    if (!names.includes(name)) {
      throw new Error(
        `name must be one of the ${kind} sources ${JSON.stringify(names)}, received "${name}"`,
      );
    }
    if (kind !== 'duties' && names.length === 1) {
      throw new Error(
        `"${name}" is the only credit for the stored ${kind}; import a replacement first`,
      );
    }
    await deleteSource(client, kind, name);
    if (kind !== 'duties') {
      return `Removed the credit "${name}"; the stored ${kind} stay`;
    }
    const dutyCount = await deleteRoster(client, name);
    await deleteUnusedPharmacies(client);
    return `Removed "${name}" and its ${dutyCount} duties`;
  });
