/** `always` can be reached from onboarding too. */
export const dataScreens = { diary: {}, always: {} };
