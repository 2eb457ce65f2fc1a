import {getBarcodeKey} from '@apobell/contract/productCodes';
import moment from 'moment';
import type {Client} from 'pg';

import {saveImage} from '../../../server/src/media/mediaRepository';
import {createDocumentSaver} from '../../../server/src/products/productDocuments';
import {type ProductRecord, saveProducts} from '../../../server/src/products/productWriter';
import {replaceShortages} from '../../../server/src/shortages/shortageWriter';
import {renderPng} from '../renderPng';
import {createDemoEan, generatePzns} from './demoCodes';
import {loadEverydayProducts} from './everydayProducts';
import {generateGenericProducts} from './genericProducts';
import {drawPackPicture} from './packPicture';
import {createSampleInsert, createSampleLeaflet} from './sampleDocuments';

/** MDN's public-domain sample clip is the placeholder for a usage video. */
const SAMPLE_VIDEO_URL = 'https://interactive-examples.mdn.mozilla.net/media/cc0-videos/flower.mp4';
const SHORTAGE_SUBSTANCE = 'Amoxicillin';

const createEverydayRecords = async (client: Client): Promise<ProductRecord[]> => {
  const pzns = generatePzns(9_000_001, 1);
  const saveDocument = await createDocumentSaver(client);
  const records: ProductRecord[] = [];
  for (const product of loadEverydayProducts()) {
    const barcode = createDemoEan(product.serialNumber);
    records.push({
      id: pzns.next().value,
      name: product.name,
      strength: product.strength,
      form: product.form,
      pack_size: product.packSize,
      manufacturer: product.maker,
      active_ingredients: [product.substance],
      barcodes: [barcode],
      barcode_keys: [getBarcodeKey(barcode)],
      leaflet_hash: await saveDocument(createSampleLeaflet(product)),
      insert_hash: await saveDocument(createSampleInsert(product)),
      intake_advice: `Beispiel: ${product.advice}`,
      photo_urls: [await saveImage(client, renderPng(drawPackPicture(product)))],
      video_urls: product.shape === 'inhaler' ? [SAMPLE_VIDEO_URL] : null,
    });
  }
  return records;
};

const getPackKey = (record: ProductRecord): string =>
  `${record.name} ${record.strength} ${record.pack_size}`;

export const seedDemoProducts = async (client: Client, currentTime: Date): Promise<void> => {
  const context = {client, reportProgress: (): void => {}};
  const everydayRecords = await createEverydayRecords(client);
  const everydayPackKeys = new Set(everydayRecords.map(getPackKey));
  const genericRecords = [...generateGenericProducts()].filter(
    record => !everydayPackKeys.has(getPackKey(record)),
  );
  await saveProducts(context, [...everydayRecords, ...genericRecords]);
  await replaceShortages(
    context,
    everydayRecords
      .filter(record => record.active_ingredients?.includes(SHORTAGE_SUBSTANCE))
      .map(({id}) => ({
        product_id: id,
        start_date: moment.utc(currentTime).subtract(14, 'days').format('YYYY-MM-DD'),
        expected_end_date: null,
        reason: 'Beispiel: Erhöhte Nachfrage',
      })),
  );
};
