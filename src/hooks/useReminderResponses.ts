export function useReminderResponses(openWater: () => void): void {}
