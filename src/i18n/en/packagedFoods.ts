export const packagedFoods = {};
