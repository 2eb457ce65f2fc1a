import path from 'node:path';

export const getRealDataPath = relativePath => {
  if (!process.env.REAL_DATA_DIRECTORY) {
    throw new Error('REAL_DATA_DIRECTORY must name the directory of the real data files');
  }
  return path.resolve(process.env.REAL_DATA_DIRECTORY, relativePath);
};
