/** What every control that picks one of a few values takes. */
export type ChoiceProps<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Value[];
  nameOf: (option: Value) => string;
  value: Value;
  onChange: (option: Value) => void;
};
