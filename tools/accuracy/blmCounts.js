/** Rows of BLM's section layer in each state, October 2026. */
export const BLM_SECTIONS = {
  CO: 104083,
  IA: 56734,
  KS: 82466,
  MN: 84531,
  MT: 149176,
  NE: 78136,
  ND: 71486,
  OK: 70926,
  SD: 78451,
};
