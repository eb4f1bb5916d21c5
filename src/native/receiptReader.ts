import type { TextRecognitionResult } from '@react-native-ml-kit/text-recognition';
import { groupFragmentsIntoRows } from '../purchase/parser/groupFragmentsIntoRows';
import type { ReceiptReader } from '../types/adapters';
import { convertUriToPath, type FileSystem } from './fileSystem';
import { createSerialQueue } from './serialQueue';
import { extractTextFragments } from './textFragments';

interface ReceiptReaderDependencies {
  fileSystem: FileSystem;
  recognizeText(uri: string): Promise<TextRecognitionResult>;
}

export function createReceiptReader({
  fileSystem,
  recognizeText,
}: ReceiptReaderDependencies): ReceiptReader {
  async function readRows(uri: string): Promise<string[]> {
    // The library downloads an http(s) URL, and on iOS it raises a native
    // exception for a missing or empty file.
    const { size } = await fileSystem.stat(convertUriToPath(uri));
    if (size === 0) {
      throw new Error(`Image file is empty: uri=${uri}`);
    }
    const result = await recognizeText(uri);
    return groupFragmentsIntoRows(extractTextFragments(result));
  }

  // On Android each call allocates its own recognizer and bitmap.
  const enqueueTask = createSerialQueue();
  return { read: uri => enqueueTask(() => readRows(uri)) };
}
