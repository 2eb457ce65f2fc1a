import * as fileSystem from '@dr.pogodin/react-native-fs';
import {keepLocalCopy, pick, saveDocuments} from '@react-native-documents/picker';
import {NativeModules, Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import Share from 'react-native-share';

import {documentPicker} from '../../src/native/files/documentPicker';
import {fileSharing} from '../../src/native/files/fileSharing';
import {fileStorage} from '../../src/native/files/fileStorage';
import {photoPicker} from '../../src/native/files/photoPicker';
import {sqliteDriver} from '../../src/native/sqliteDriver';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/app/files',
  LibraryDirectoryPath: '/Library',
  MainBundlePath: '/bundle',
  exists: jest.fn(async () => true),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readFile: jest.fn(async () => 'AP8='),
  readFileAssets: jest.fn(async () => 'AP8='),
  stat: jest.fn(async () => ({size: 500})),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-quick-base64', () => ({
  toByteArray: text => new Uint8Array(Buffer.from(text, 'base64')),
  fromByteArray: bytes => Buffer.from(bytes).toString('base64'),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(async () => [{status: 'success', localUri: 'file:///caches/1/document'}]),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('../../src/native/specs/NativeSystemServices', () => ({}));
jest.mock('uuid', () => ({v4: () => 'uuid'}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {cameraPermissionStatus: 'denied', requestCameraPermission: async () => false},
}));

beforeEach(() => jest.clearAllMocks());

describe('sqliteDriver', () => {
  // The library's JavaScript runs. Only its native module is replaced.
  const stubNativeSqlite = (statementResult: object = {}) => {
    NativeModules.SQLite = {
      open: jest.fn((_options, onSuccess) => setImmediate(onSuccess)),
      // The library sends `SELECT 1` before each statement.
      backgroundExecuteSqlBatch: jest.fn((_options, onSuccess) =>
        setImmediate(onSuccess, [{type: 'success', result: {}}, statementResult]),
      ),
    };
    return NativeModules.SQLite;
  };

  const openConnection = (name: 'personal' | 'cache') => {
    let connection;
    const reactNative = {NativeModules, Platform};
    // The library keeps open databases in module state.
    jest.isolateModules(() => {
      jest.doMock('react-native', () => reactNative);
      connection = require('../../src/native/sqliteDriver').sqliteDriver.openConnection(name);
    });
    return connection;
  };

  it.each([
    {name: 'personal', dblocation: 'libs'},
    {name: 'cache', dblocation: 'nosync'},
  ] as const)('opens the $name database in $dblocation', async ({name, dblocation}) => {
    const nativeModule = stubNativeSqlite();

    await openConnection(name);

    expect(nativeModule.open.mock.calls[0][0]).toMatchObject({name: `${name}.db`, dblocation});
  });

  it.each([
    ['android', '/app/databases'],
    ['ios', '/Library'],
  ])('renames a database file on %s in %s', async (os, directory) => {
    const platform = jest.replaceProperty(Platform, 'OS', os);

    await sqliteDriver.renameFile('personal-replacement', 'personal').finally(platform.restore);

    expect(fileSystem.moveFile).toHaveBeenCalledWith(
      `${directory}/personal-replacement.db`,
      `${directory}/personal.db`,
    );
  });

  it('rejects when the file cannot be opened', async () => {
    stubNativeSqlite().open.mockImplementation((_options, _onSuccess, onFailure) =>
      setImmediate(onFailure),
    );

    await expect(openConnection('personal')).rejects.toThrow('Could not open database');
  });

  it.each(['success', 'error'])('closes directly after a statement ends in %s', async type => {
    stubNativeSqlite({type, result: {}}).close = (_options, onSuccess) => setImmediate(onSuccess);
    const connection = await openConnection('personal');
    await Promise.allSettled([connection.executeSql('COMMIT', [])]);

    await expect(connection.closeConnection()).resolves.toBeUndefined();
  });

  it('rejects when the file cannot be closed', async () => {
    stubNativeSqlite().close = (_options, _onSuccess, onFailure) =>
      setImmediate(onFailure, 'Specified db was not open');
    const connection = await openConnection('personal');

    await expect(connection.closeConnection()).rejects.toThrow('Closing personal.db failed');
  });

  it('sends a statement without an implicit transaction', async () => {
    const nativeModule = stubNativeSqlite({type: 'success', result: {rowsAffected: 2}});
    const connection = await openConnection('personal');

    const result = await connection.executeSql('DELETE FROM notes WHERE id = ?', [7]);

    expect(result).toEqual({rows: [], changedRowCount: 2});
    expect(
      nativeModule.backgroundExecuteSqlBatch.mock.calls.flatMap(([batch]) => batch.executes),
    ).toMatchObject([{sql: 'SELECT 1'}, {sql: 'DELETE FROM notes WHERE id = ?', params: [7]}]);
  });

  it('returns the rows of a query', async () => {
    stubNativeSqlite({type: 'success', result: {rows: [{id: 7}]}});
    const connection = await openConnection('personal');

    expect((await connection.executeSql('SELECT id FROM notes', [])).rows).toEqual([{id: 7}]);
  });

  it('runs the next statement after one has failed with an Error', async () => {
    stubNativeSqlite({type: 'error', result: {code: 13, message: 'disk is full'}});
    const connection = await openConnection('personal');

    await expect(connection.executeSql('COMMIT', [])).rejects.toStrictEqual(
      new Error('disk is full'),
    );
    stubNativeSqlite({type: 'success', result: {}});

    await expect(connection.executeSql('ROLLBACK', [])).resolves.toMatchObject({rows: []});
  });
});

describe('fileStorage', () => {
  it('writes bytes as base64 into a directory that it creates', async () => {
    await fileStorage.writeFile('/documents/photos/a.jpg', Uint8Array.of(0, 255));

    expect(fileSystem.mkdir).toHaveBeenCalledWith('/documents/photos');
    expect(fileSystem.writeFile).toHaveBeenCalledWith('/documents/photos/a.jpg', 'AP8=', 'base64');
  });

  it('lists no files for a missing directory', async () => {
    fileSystem.exists.mockResolvedValueOnce(false);

    expect(await fileStorage.listFiles('/documents/photos')).toEqual([]);
  });

  it.each([
    {os: 'ios', method: 'readFile', path: '/bundle/Inter-Bold.ttf'},
    {os: 'android', method: 'readFileAssets', path: 'fonts/Inter-Bold.ttf'},
  ])('reads a font from $path on $os', async ({os, method, path}) => {
    jest.replaceProperty(Platform, 'OS', os);

    expect(await fileStorage.readFont('Inter-Bold')).toEqual(Uint8Array.of(0, 255));
    expect(fileSystem[method]).toHaveBeenCalledWith(path, 'base64');
  });
});

describe('photoPicker', () => {
  const REQUEST = {source: 'library', maxDimension: 1024, quality: 0.7} as const;

  it('asks for a downscaled photo and returns its path', async () => {
    launchImageLibrary.mockResolvedValue({assets: [{uri: 'file:///tmp/a%20b.jpg', fileSize: 90}]});

    const result = await photoPicker.pickPhoto(REQUEST);

    expect(launchImageLibrary).toHaveBeenCalledWith(
      expect.objectContaining({maxWidth: 1024, maxHeight: 1024, quality: 0.7}),
    );
    expect(result.file).toEqual({path: '/tmp/a b.jpg', name: 'a b.jpg', byteCount: 90});
  });

  it('does not open the camera without the permission', async () => {
    expect(await photoPicker.pickPhoto({...REQUEST, source: 'camera'})).toEqual({kind: 'denied'});
    expect(launchCamera).not.toHaveBeenCalled();
  });
});

describe('documentPicker', () => {
  it("keeps a document's name out of the path of its copy", async () => {
    pick.mockResolvedValue([{uri: 'content://1', name: '../personal.db', size: 500}]);

    const result = await documentPicker.pickDocument(500);

    expect(keepLocalCopy.mock.calls[0][0].files).toEqual([
      {uri: 'content://1', fileName: 'document'},
    ]);
    expect(result.file).toEqual({
      path: '/caches/temporary/uuid',
      name: '../personal.db',
      byteCount: 500,
    });
  });

  it('moves the copy into the temporary directory', async () => {
    pick.mockResolvedValue([{uri: 'content://1', size: 500}]);

    await documentPicker.pickDocument(500);

    expect(fileSystem.moveFile).toHaveBeenCalledWith(
      '/caches/1/document',
      '/caches/temporary/uuid',
    );
  });

  it('does not copy a document that is too large', async () => {
    pick.mockResolvedValue([{uri: 'content://1', size: 500}]);

    expect(await documentPicker.pickDocument(499)).toEqual({kind: 'tooLarge'});
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  it('deletes a copy that is too large when the provider reported no size', async () => {
    pick.mockResolvedValue([{uri: 'content://1', size: null}]);

    expect(await documentPicker.pickDocument(499)).toEqual({kind: 'tooLarge'});
    expect(fileSystem.unlink).toHaveBeenCalledWith('/caches/temporary/uuid');
  });

  it('reports a cancellation', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await documentPicker.pickDocument(500)).toEqual({kind: 'cancelled'});
  });
});

describe('fileSharing', () => {
  const FILE = {path: '/caches/Jörg #1.pdf', mimeType: 'application/pdf'};

  it('shares a message with its subject', async () => {
    await fileSharing.shareMessage({subject: 'Folgerezept', body: 'Guten Tag'});

    expect(Share.open).toHaveBeenCalledWith({
      subject: 'Folgerezept',
      message: 'Guten Tag',
      failOnCancel: false,
    });
  });

  it('shares an encoded file URL, and allows a cancellation', async () => {
    await fileSharing.shareFile(FILE);

    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///caches/J%C3%B6rg%20%231.pdf',
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  it('rejects when the save dialog resolves with a write error', async () => {
    saveDocuments.mockResolvedValue([{error: 'No data was copied'}]);

    await expect(fileSharing.saveFile(FILE)).rejects.toThrow('No data was copied');
  });
});
