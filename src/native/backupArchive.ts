import type * as DocumentPicker from '@react-native-documents/picker';
import type Share from 'react-native-share';
import type * as ZipArchive from 'react-native-zip-archive';
import type {
  ArchiveEntry,
  BackupArchive,
  PickedArchive,
} from '../types/adapters';
import {
  convertPathToUri,
  convertUriToPath,
  deletePath,
  type FileSystem,
} from './fileSystem';
import type { PhonePlatform } from './platform';

interface BackupArchiveDependencies {
  platform: PhonePlatform;
  fileSystem: FileSystem;
  documentPicker: typeof DocumentPicker;
  share: Pick<typeof Share, 'open'>;
  zipArchive: Pick<typeof ZipArchive, 'listContents' | 'unzip' | 'zip'>;
}

const IMPORT_FILE_NAME = 'bapsem-import.zip';
const ZIP_MIME_TYPE = 'application/zip';

const PICKER_TYPES: Record<PhonePlatform, string[]> = {
  // Document providers label a zip file inconsistently.
  android: [
    ZIP_MIME_TYPE,
    'application/x-zip-compressed',
    'application/octet-stream',
  ],
  ios: ['public.zip-archive'],
};

/**
 * Keeps every file under `CachesDirectoryPath`. The Android share provider
 * serves no other private directory, and on iOS the zip library's traversal
 * check rejects paths under `TemporaryDirectoryPath`.
 */
export function createBackupArchive(
  dependencies: BackupArchiveDependencies,
): BackupArchive {
  const { fileSystem, share, zipArchive } = dependencies;
  const exportDirectory = `${fileSystem.CachesDirectoryPath}/bapsem-export`;

  return {
    async shareArchive(archiveName, entryName, text): Promise<void> {
      const entryPath = `${exportDirectory}/${entryName}`;
      const archivePath = `${exportDirectory}/${archiveName}`;
      // On Android `zip` appends to an existing archive.
      await deletePath(fileSystem, exportDirectory);
      await fileSystem.mkdir(exportDirectory);
      try {
        await fileSystem.writeFile(entryPath, text, 'utf8');
        await zipArchive.zip([entryPath], archivePath);
      } finally {
        await deletePath(fileSystem, entryPath);
      }
      // The archive stays: the receiving app may read it after `open` resolves.
      await share.open({
        url: convertPathToUri(archivePath),
        type: ZIP_MIME_TYPE,
        failOnCancel: false,
      });
    },

    async pickArchive(): Promise<PickedArchive | null> {
      const uri = await pickDocument(dependencies);
      if (uri === null) {
        return null;
      }
      return openArchive(dependencies, await copyDocument(dependencies, uri));
    },

    async deleteTemporaryFiles(): Promise<void> {
      await deletePath(fileSystem, exportDirectory);
      const items = await fileSystem.readDir(fileSystem.CachesDirectoryPath);
      for (const { path } of items.filter(item => item.isDirectory())) {
        if (await fileSystem.exists(`${path}/${IMPORT_FILE_NAME}`)) {
          await fileSystem.unlink(path);
        }
      }
    },
  };
}

/** Resolves to null when the picker is cancelled or already open. */
async function pickDocument({
  documentPicker,
  platform,
}: BackupArchiveDependencies): Promise<string | null> {
  try {
    // In 'open' mode, `keepLocalCopy` on iOS would move the user's original.
    const [document] = await documentPicker.pick({
      mode: 'import',
      type: PICKER_TYPES[platform],
    });
    return document.uri;
  } catch (error) {
    const { OPERATION_CANCELED, IN_PROGRESS } = documentPicker.errorCodes;
    if (
      documentPicker.isErrorWithCode(error) &&
      (error.code === OPERATION_CANCELED || error.code === IN_PROGRESS)
    ) {
      return null;
    }
    throw error;
  }
}

/** Returns the path of the copy, which the library puts in a new directory. */
async function copyDocument(
  { documentPicker }: BackupArchiveDependencies,
  uri: string,
): Promise<string> {
  const [copy] = await documentPicker.keepLocalCopy({
    files: [{ uri, fileName: IMPORT_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for uri=${uri}: ${copy.copyError}`);
  }
  return convertUriToPath(copy.localUri);
}

async function openArchive(
  { fileSystem, zipArchive }: BackupArchiveDependencies,
  archivePath: string,
): Promise<PickedArchive> {
  const importDirectory = archivePath.slice(0, archivePath.lastIndexOf('/'));
  const outputDirectory = `${importDirectory}/entries`;

  return {
    size: (await fileSystem.stat(archivePath)).size,

    async listEntries(): Promise<ArchiveEntry[]> {
      const entries = await zipArchive.listContents(archivePath);
      return entries
        .filter(entry => !entry.isDirectory)
        .map(({ path, size, isEncrypted }) => ({ path, size, isEncrypted }));
    },

    async readEntry(path, maxSize): Promise<string> {
      await zipArchive.unzip(archivePath, outputDirectory, { entries: [path] });
      // The size in the archive header can be false.
      const outputPath = `${outputDirectory}/${path}`;
      const { size } = await fileSystem.stat(outputPath);
      if (size > maxSize) {
        throw new Error(
          `size=${size} exceeds maxSize=${maxSize} for path=${path}`,
        );
      }
      return fileSystem.readFile(outputPath, 'utf8');
    },

    deleteCopy: () => deletePath(fileSystem, importDirectory),
  };
}
