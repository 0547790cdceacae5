import {
  CachesDirectoryPath,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';

export type PickedCsv = { text: string } | 'cancelled' | 'tooLarge';

function cancelledOrThrow(error: unknown): 'cancelled' {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return 'cancelled';
  throw error;
}

/** Any file can be chosen, since mail apps and drives give CSV files many different types. */
export async function pickCsv(maxBytes: number): Promise<PickedCsv> {
  const picked = await pick().catch(cancelledOrThrow);
  if (picked === 'cancelled') return picked;
  const [{ uri, size }] = picked;
  if (size !== null && size > maxBytes) return 'tooLarge';

  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import.csv' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  const path = decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
  try {
    return (await stat(path)).size > maxBytes ? 'tooLarge' : { text: await readFile(path, 'utf8') };
  } finally {
    await unlink(path);
  }
}

/** Asks where to keep the file. */
export async function saveCsv(fileName: string, text: string): Promise<'saved' | 'cancelled'> {
  const path = `${CachesDirectoryPath}/${fileName}`;
  await writeFile(path, text, 'utf8');
  try {
    const sourceUris = [encodeURI(`file://${path}`)];
    const [{ error }] = await saveDocuments({
      sourceUris,
      fileName,
      mimeType: 'text/csv',
      copy: true,
    });
    if (error) throw new Error(error);
    return 'saved';
  } catch (error) {
    return cancelledOrThrow(error);
  } finally {
    await unlink(path);
  }
}
