export type FileInfo = {path: string; name: string; byteCount: number};

export type FileStorage = {
  /** In the system backup. The path can change between starts, so store file names only. */
  photoDirectory: string;
  /** Outside the system backup, and readable by the share sheet. */
  temporaryDirectory: string;
  readFile: (path: string) => Promise<Uint8Array>;
  /** Creates the parent directory when it is missing, as `moveFile` does. */
  writeFile: (path: string, content: Uint8Array) => Promise<void>;
  moveFile: (sourcePath: string, targetPath: string) => Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile: (path: string) => Promise<void>;
  /** Returns an empty list when the directory is missing. */
  listFiles: (directory: string) => Promise<FileInfo[]>;
  /** Deletes the system's HTTP and image caches, and the copies that the pickers have made. */
  clearSystemCaches: () => Promise<void>;
  getImageUri: (path: string) => string;
  /** Reads a TrueType font that ships with the app, such as `Inter-Regular`. */
  readFont: (fontFamily: string) => Promise<Uint8Array>;
};

export type PhotoRequest = {
  source: 'camera' | 'library';
  maxDimension: number;
  quality: 0.5 | 0.6 | 0.7 | 0.8;
};

export type PhotoResult = {kind: 'picked'; file: FileInfo} | {kind: 'cancelled'} | {kind: 'denied'};

export type PhotoPicker = {
  /** Returns a downscaled temporary file. Asks for the camera permission when it needs it. */
  pickPhoto: (request: PhotoRequest) => Promise<PhotoResult>;
};

export type CameraPermission = {
  /** Asks when the permission is undetermined, and returns whether it is granted. */
  requestPermission: () => Promise<boolean>;
  isGranted: () => boolean;
};

export type DocumentPicker = {
  /** Returns a temporary copy, which the caller deletes. A larger file is not copied. */
  pickDocument: (
    maxByteCount: number,
  ) => Promise<{kind: 'picked'; file: FileInfo} | {kind: 'cancelled'} | {kind: 'tooLarge'}>;
};

export type OutgoingFile = {path: string; mimeType: string};

export type OutgoingMessage = {subject: string; body: string};

export type FileSharing = {
  /** Opens the system share sheet for plain text. */
  shareMessage: (message: OutgoingMessage) => Promise<void>;
  /** Opens the system share sheet for a file in the temporary directory. */
  shareFile: (file: OutgoingFile) => Promise<void>;
  /** Opens the system's "save as" dialog, and returns false when the user cancels. */
  saveFile: (file: OutgoingFile) => Promise<boolean>;
};
