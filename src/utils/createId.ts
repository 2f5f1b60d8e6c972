/** Unique on one device and safe in a path. Hermes has no `crypto`. */
export function createId(timestampMs: number): string {
  return `${Math.floor(timestampMs).toString(36)}-${Math.random().toString(36).slice(2, 10)}`;
}
