import {createHash} from 'node:crypto';

import type {Client} from 'pg';

import {sanitiseHtml} from '../html/htmlSanitiser';

/**
 * Stores a sanitised leaflet or insert once and returns its hash, or null when it has no content.
 * The hash is that of `sourceHtml`, so a known document is not sanitised again.
 */
export const saveDocument = async (client: Client, sourceHtml: string): Promise<string | null> => {
  const hash = createHash('sha256').update(sourceHtml).digest('hex');
  const {rowCount} = await client.query({
    name: 'find-product-document',
    text: 'SELECT FROM product_documents WHERE content_hash = $1',
    values: [hash],
  });
  if (rowCount) {
    return hash;
  }
  const html = sanitiseHtml(sourceHtml);
  if (!html) {
    return null;
  }
  await client.query('INSERT INTO product_documents VALUES ($1, $2)', [hash, html]);
  return hash;
};

export const deleteUnreferencedDocuments = async (client: Client): Promise<void> => {
  await client.query(
    `DELETE FROM product_documents
     WHERE NOT EXISTS (SELECT FROM product_records WHERE leaflet_hash = content_hash)
       AND NOT EXISTS (SELECT FROM product_records WHERE insert_hash = content_hash)`,
  );
};
