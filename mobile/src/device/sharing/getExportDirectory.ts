import { Directory, Paths } from 'expo-file-system';

/** Holds every file that the app hands to the share sheet. Creates the directory if the system has purged it. */
export function getExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'exports');
  directory.create({ idempotent: true });
  return directory;
}
