/** The two sides of the comparison and how every chart and card marks them. */
export const SIDES = [
  { group: 'home', icon: 'home', color: 'primary' },
  { group: 'outside', icon: 'storefront', color: 'accent' },
] as const;

export type Side = (typeof SIDES)[number];
