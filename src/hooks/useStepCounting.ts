export function useStepCounting(): void {}
