export type HapticsPort = { tick(): void };
