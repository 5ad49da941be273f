export type CallPlatform = Record<string, never>;
