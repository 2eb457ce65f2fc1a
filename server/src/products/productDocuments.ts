import {createHash} from 'node:crypto';

import type {Client} from 'pg';

import {sanitiseHtml} from '../html/htmlSanitiser';

/** Stores a sanitised leaflet or insert once and returns its hash, or null when it has no content. */
export type DocumentSaver = (sourceHtml: string | Uint8Array) => Promise<string | null>;

export const createDocumentSaver = async (client: Client): Promise<DocumentSaver> => {
  const {rows} = await client.query<{hash: string}>(
    'SELECT content_hash AS hash FROM product_documents',
  );
  const storedHashes = new Set(rows.map(({hash}) => hash));
  return async sourceHtml => {
    // Hashing the source saves sanitising a known document again.
    const hash = createHash('sha256').update(sourceHtml).digest('hex');
    if (storedHashes.has(hash)) {
      return hash;
    }
    const html = sanitiseHtml(
      typeof sourceHtml === 'string' ? sourceHtml : new TextDecoder().decode(sourceHtml),
    );
    if (!html) {
      return null;
    }
    await client.query('INSERT INTO product_documents VALUES ($1, $2)', [hash, html]);
    storedHashes.add(hash);
    return hash;
  };
};

export const deleteUnreferencedDocuments = async (client: Client): Promise<void> => {
  await client.query(
    `DELETE FROM product_documents
     WHERE NOT EXISTS (SELECT FROM product_records WHERE leaflet_hash = content_hash)
       AND NOT EXISTS (SELECT FROM product_records WHERE insert_hash = content_hash)`,
  );
};
