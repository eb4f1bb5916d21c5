import type * as ReactNativeFs from 'react-native-fs';

export type FileSystem = Pick<
  typeof ReactNativeFs,
  | 'CachesDirectoryPath'
  | 'TemporaryDirectoryPath'
  | 'exists'
  | 'mkdir'
  | 'readDir'
  | 'readFile'
  | 'stat'
  | 'unlink'
  | 'writeFile'
>;

const FILE_SCHEME = 'file://';

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** The file and zip libraries accept a URI, but do not percent-decode it. */
export function convertUriToPath(uri: string): string {
  if (!uri.startsWith(`${FILE_SCHEME}/`)) {
    throw new Error(`Expected a local file URI, received uri=${uri}`);
  }
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

/** Deletes a file or a directory tree. `unlink` rejects for a missing `path`. */
export async function deletePath(
  fileSystem: FileSystem,
  path: string,
): Promise<void> {
  if (await fileSystem.exists(path)) {
    await fileSystem.unlink(path);
  }
}
