import { readFileSync } from 'node:fs';

const FILE_URL = new URL('../../../shared/data/grib/gfs_0p25_2023092800_f006_sp_mslet_orog.grib2', import.meta.url);

/** Returns three global messages of a real GFS run. */
export function readGfsMessages(): Record<'pressure' | 'seaLevelPressure' | 'orography', Buffer> {
  const file = readFileSync(FILE_URL);
  let offset = 0;
  const readMessage = (): Buffer => file.subarray(offset, (offset += file.readUInt32BE(offset + 12)));
  return { pressure: readMessage(), seaLevelPressure: readMessage(), orography: readMessage() };
}
