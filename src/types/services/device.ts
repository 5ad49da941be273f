export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface SecureStorage extends KeyValueStorage {
  clear(): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, and then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export type HapticPattern = 'tap' | 'success' | 'warning';

export interface Haptics {
  trigger(pattern: HapticPattern): void;
}

export type PermissionName = 'camera' | 'microphone' | 'photos' | 'bluetooth';

export interface Permissions {
  /** Resolves whether the permission is granted, without a prompt. */
  check(name: PermissionName): Promise<boolean>;
  /** Prompts when the system allows it, and resolves whether the permission is granted. */
  request(name: PermissionName): Promise<boolean>;
  openSettings(): Promise<void>;
}
