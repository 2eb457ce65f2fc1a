const FILE_SCHEME = 'file://';

export const toFileUri = (path: string): string =>
  FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');

export const toFilePath = (uri: string): string => decodeURIComponent(uri.replace(FILE_SCHEME, ''));

export const getFileName = (path: string): string => path.slice(path.lastIndexOf('/') + 1);

export const getParentDirectory = (path: string): string => path.slice(0, path.lastIndexOf('/'));
