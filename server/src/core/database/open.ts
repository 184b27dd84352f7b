import type { Settings } from '../settings';
import type { Database } from './database';

/** Connects and migrates. Only the driver in use is loaded. */
export async function openDatabase(
  { databaseUrl, dataDir }: Settings,
  migrationsFolder: string,
  onConnectionLost: (error: Error) => void,
): Promise<Database> {
  if (!databaseUrl) return (await import('./embedded')).openEmbedded(dataDir, migrationsFolder);
  return (await import('./postgres')).openPostgres(databaseUrl, migrationsFolder, onConnectionLost);
}
