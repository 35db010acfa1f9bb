export const KJ_PER_KCAL = 4.184;

/** Labels count 2.5 g of salt for each gram of sodium. */
export const SODIUM_MG_PER_SALT_G = 400;
