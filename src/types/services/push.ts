export type PushPlatform = Record<string, never>;
