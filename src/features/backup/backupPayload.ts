import {z} from 'zod';

import {BackupError} from './backupError';
import {PROFILE_SUMMARY_SCHEMA, type ProfileSummary} from './backupSummary';
import {encodeJson, parseJson} from './jsonBytes';
import type {TablePage} from './tablePage';
import {assertRecordSize} from './tablePage';

/** The values of each row are in the order of `columns`. */
export type BackupTable = {name: string; columns: string[]; pages: TablePage[]};

export type BackupPhoto = {name: string; content: Uint8Array};

export type BackupContent = {
  createdAt: string;
  profiles: ProfileSummary[];
  tables: BackupTable[];
  photos: BackupPhoto[];
};

const LENGTH_BYTE_COUNT = 4;

/** A photo's name becomes part of a path, so it has no separator and no leading dot. */
const PHOTO_NAME_PATTERN = /^\w[\w.-]*$/;

const MANIFEST_SCHEMA = z.object({
  createdAt: z.iso.datetime(),
  profiles: z.array(PROFILE_SUMMARY_SCHEMA).min(1),
  tables: z.array(
    z.object({
      name: z.string(),
      columns: z.array(z.string()).min(1),
      pageByteCounts: z.array(z.uint32()),
      // Absent in format version 1, whose pages are not compressed.
      inflatedByteCounts: z.array(z.uint32()).optional(),
    }),
  ),
  photos: z.array(z.object({name: z.string().regex(PHOTO_NAME_PATTERN), byteCount: z.uint32()})),
});

export const encodePayload = ({tables, photos, ...summary}: BackupContent): Uint8Array => {
  assertRecordSize(tables.flatMap(table => table.pages));
  // The reader's schema also checks what is written, so that no backup is refused later.
  const manifest = encodeJson(
    MANIFEST_SCHEMA.parse({
      ...summary,
      tables: tables.map(({pages, ...table}) => ({
        ...table,
        pageByteCounts: pages.map(page => page.content.length),
        inflatedByteCounts: pages.map(page => page.inflatedByteCount),
      })),
      photos: photos.map(({name, content}) => ({name, byteCount: content.length})),
    }),
  );
  const sections = [
    manifest,
    ...tables.flatMap(table => table.pages.map(page => page.content)),
    ...photos.map(photo => photo.content),
  ];
  const payload = new Uint8Array(
    sections.reduce((sum, section) => sum + section.length, LENGTH_BYTE_COUNT),
  );
  new DataView(payload.buffer).setUint32(0, manifest.length);
  let offset = LENGTH_BYTE_COUNT;
  for (const section of sections) {
    payload.set(section, offset);
    offset += section.length;
  }
  return payload;
};

/** The pages and photos of the result are views of `payload`. */
export const parsePayload = (payload: Uint8Array): BackupContent => {
  let offset = 0;
  const readSection = (byteCount: number): Uint8Array => {
    offset += byteCount;
    if (offset > payload.length) {
      throw new BackupError(
        'damagedFile',
        `payload.length must be at least ${offset}, received ${payload.length}`,
      );
    }
    return payload.subarray(offset - byteCount, offset);
  };

  const {buffer, byteOffset} = readSection(LENGTH_BYTE_COUNT);
  const manifest = readSection(new DataView(buffer, byteOffset).getUint32(0));
  const {tables, photos, ...summary} = parseJson(manifest, MANIFEST_SCHEMA);
  const content = {
    ...summary,
    tables: tables.map(({pageByteCounts, inflatedByteCounts, ...table}) => ({
      ...table,
      pages: pageByteCounts.map((byteCount, index) => ({
        content: readSection(byteCount),
        inflatedByteCount: inflatedByteCounts?.[index],
      })),
    })),
    photos: photos.map(({name, byteCount}) => ({name, content: readSection(byteCount)})),
  };
  assertRecordSize(content.tables.flatMap(table => table.pages));
  return content;
};
