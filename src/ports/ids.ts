export type IdsPort = { next(): string };
