import {MEGABYTE} from '../../shared/numbers/byteCount';
import type {Services} from '../core/services/services';

/** Above this size, Android silently backs up none of the app's data to the cloud. */
const ANDROID_LIMIT_BYTE_COUNT = 25 * MEGABYTE;
const ANDROID_WARNING_BYTE_COUNT = 20 * MEGABYTE;

export type SystemBackupSize = {
  databaseByteCount: number;
  photoCount: number;
  photoByteCount: number;
  totalByteCount: number;
};

export const measureSystemBackup = async ({
  database,
  fileStorage,
}: Services): Promise<SystemBackupSize> => {
  const [{page_count: pageCount}] = await database.selectRows<{page_count: number}>(
    'PRAGMA page_count',
  );
  const [{page_size: pageSize}] = await database.selectRows<{page_size: number}>(
    'PRAGMA page_size',
  );
  const photos = await fileStorage.listFiles(fileStorage.photoDirectory);
  const databaseByteCount = pageCount * pageSize;
  const photoByteCount = photos.reduce((sum, photo) => sum + photo.byteCount, 0);
  return {
    databaseByteCount,
    photoCount: photos.length,
    photoByteCount,
    totalByteCount: databaseByteCount + photoByteCount,
  };
};

export const getAndroidLimitWarning = (byteCount: number): 'nearLimit' | 'overLimit' | null => {
  if (byteCount > ANDROID_LIMIT_BYTE_COUNT) {
    return 'overLimit';
  }
  return byteCount >= ANDROID_WARNING_BYTE_COUNT ? 'nearLimit' : null;
};
