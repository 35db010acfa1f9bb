/** `always` can be reached from onboarding too. */
export const accountScreens = { diary: {}, always: {} };
