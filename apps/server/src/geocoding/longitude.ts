/** Maps a longitude or a difference of longitudes to [-180, 180). */
export function wrapLongitude(degrees: number): number {
  return ((degrees + 540) % 360) - 180;
}
