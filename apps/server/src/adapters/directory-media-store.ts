import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaStore } from '../ports';

const SHARD_PREFIX_LENGTH = 2;

export async function createDirectoryMediaStore(directory: string): Promise<MediaStore> {
  await mkdir(directory, { recursive: true });

  // File names start with a random UUID, so their prefixes spread the files evenly over subdirectories.
  function resolvePath(fileName: string): string {
    return path.join(directory, fileName.slice(0, SHARD_PREFIX_LENGTH), fileName);
  }

  return {
    async write(fileName, content) {
      const filePath = resolvePath(fileName);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, content, { flush: true });
    },
    async read(fileName) {
      try {
        return (await open(resolvePath(fileName))).createReadStream();
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    delete: (fileName) => rm(resolvePath(fileName), { force: true }),
  };
}
