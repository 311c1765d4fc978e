/** A message is truncated, corrupt or unsupported, or does not hold the expected field. */
export class GribError extends Error {}
