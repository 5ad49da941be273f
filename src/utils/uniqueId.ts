/** The id is unique per user and is not a secret, so Math.random suffices. */
export function createUniqueId(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}
