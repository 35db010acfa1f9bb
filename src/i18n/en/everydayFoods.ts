export const everydayFoods = {};
