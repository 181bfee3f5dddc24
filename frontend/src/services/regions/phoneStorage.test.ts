import { Directory, File, Paths } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';

import { EXCLUDED_DIRECTORY_NAMES } from '../../../plugins/withBackupRules';
import { storeRegion } from '../../../test/storeRegion';
import { BACKUP_EXCLUDED_DIRECTORY_NAME } from '../files/textFiles';
import { getRegionsRoot } from './nativePaths';
import { regionStorage } from './regionStorage';
import { getRegionTileDirectory } from './regionTileDirectory';

jest.mock('react-native-zip-archive', () => require('../../../test/zipArchiveMock'));

it('leaves only the regions and the caches out of backups', () => {
  expect(EXCLUDED_DIRECTORY_NAMES).toEqual([getRegionsRoot().name, BACKUP_EXCLUDED_DIRECTORY_NAME]);
});

it('deletes a region off the JavaScript thread, one column of tiles at a time', async () => {
  const files = { 'tiles/16/1/1': 0, 'tiles/16/1/2': 0, 'tiles/16/2/1': 0, 'index.json': {} };
  const { directory } = await storeRegion({ files });

  await Promise.all([1, 2].map(() => regionStorage.deleteDirectory(directory)));

  const deletedPaths = deleteAsync.mock.calls.map(([uri]) => uri.split(directory)[1]);
  expect(deletedPaths.slice(0, 2)).toEqual(['/content/tiles/16/1', '/content/tiles/16/2']);
  expect(await regionStorage.listDirectories()).not.toContain(directory);
});

it('appends through a file handle, whose error on a full disk can be caught', async () => {
  const handle = {
    writeBytes() {
      throw new Error('No space left on device');
    },
    close: jest.fn(),
  };
  const spies = [
    jest.spyOn(File.prototype, 'open').mockReturnValue(handle),
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('NSFileHandleOperationException ended the process');
    }),
  ];

  await expect(regionStorage.appendToArchive('full', new Uint8Array(1))).rejects.toThrow(
    'No space',
  );

  expect(handle.close).toHaveBeenCalled();
  spies.forEach((spy) => spy.mockRestore());
});

it("finds a region after the app's directory has moved", async () => {
  const region = await storeRegion({ files: { 'edition.json': 1 } });
  const movedDocuments = new Directory('file:///moved%20app/Documents/');
  movedDocuments.create({ intermediates: true });
  await getRegionsRoot().move(movedDocuments);
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDocuments);

  expect(await regionStorage.readText(region.directory, 'edition.json')).toBe('1');
  expect(getRegionTileDirectory(region)).toBe(
    `/moved app/Documents/regions/${region.directory}/content/tiles`,
  );
});
