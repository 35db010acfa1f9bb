type Guarded = {
  isPermitted(): Promise<boolean>;
  askPermission(): Promise<void>;
  /** For a permission that is not on the app's own page of the phone's settings. */
  openSettings?: () => void;
};

/** Counts all day, and can be asked about the last seven days. */
export type StepHistory = Guarded & {
  kind: "phone" | "healthConnect";
  countBetween(start: Date, end: Date): Promise<number>;
};

/** Reports only to an app that is open. */
export type LiveStepSensor = Guarded & {
  kind: "live";
  /** The count rises from an arbitrary start. Returns the function that stops listening. */
  watch(listener: (count: number) => void): () => void;
};

export type StepSource = StepHistory | LiveStepSensor;

export type StepsPort = {
  /** The best source that this phone has, or null if it cannot count steps. */
  findSource(): Promise<StepSource | null>;
};
