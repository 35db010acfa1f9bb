/** Brimful's mark on a 100 by 100 grid: a drop above a bowl that is full to its brim. */
export const markPaths = {
  bowl: "M8 52 Q18.5 45 29 52 T50 52 T71 52 T92 52 A42 42 0 0 1 8 52 Z",
  drop: "M50 4 C55 12 62.5 19 62.5 28 A12.5 12.5 0 0 1 37.5 28 C37.5 19 45 12 50 4 Z",
} as const;
