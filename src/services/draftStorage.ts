import type { KeyValueStorage } from '../types/services/device';

export interface DraftStorage<Value> {
  /** Resolves null when nothing readable is stored. */
  read(): Promise<Value | null>;
  /** null removes the entry. */
  write(value: Value | null): void;
}

/**
 * Stores one JSON value that changes on every keystroke. Writes run one at a time, and one that has
 * been superseded is skipped. A failure is ignored, because the draft is still in memory.
 */
export function createDraftStorage<Value>(
  storage: KeyValueStorage,
  key: string,
): DraftStorage<Value> {
  let lastWrite = Promise.resolve();
  let latestValue: Value | null = null;

  async function storeValue(value: Value | null): Promise<void> {
    if (value === latestValue) {
      await (value === null
        ? storage.removeItem(key)
        : storage.setItem(key, JSON.stringify(value)));
    }
  }

  return {
    async read() {
      try {
        return JSON.parse((await storage.getItem(key)) ?? 'null');
      } catch {
        return null;
      }
    },
    write(value) {
      latestValue = value;
      lastWrite = lastWrite.then(() => storeValue(value)).catch(() => undefined);
    },
  };
}
