import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

/**
 * The id lives in the cache directory, which neither platform backs up, so a phone restored from
 * a backup never shares it with the original. If the system clears the cache, this installation
 * continues under a new id, which loses nothing.
 */
export function loadInstallId(): string {
  const file = new File(Paths.cache, 'install-id');
  const storedId = file.exists ? file.textSync() : '';
  if (storedId !== '') return storedId;

  const installId = randomUUID();
  try {
    file.write(installId);
  } catch (error) {
    console.warn('installId could not be stored and is valid for this launch only', error);
  }
  return installId;
}
