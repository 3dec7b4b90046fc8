import { CloudStorageError } from '@/services/CloudStorage';

/** Runs `operation`, and converts whatever the native module throws to a CloudStorageError. */
export async function runCloudOperation<Result>(
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof CloudStorageError) throw error;
    // Android gives the errno only in the message of its IOException.
    throw new CloudStorageError(String(error).includes('ENOSPC') ? 'storageFull' : 'failed', error);
  }
}
