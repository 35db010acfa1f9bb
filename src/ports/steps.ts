export type StepsPort = object;
