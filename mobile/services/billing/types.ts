/** The app stores' own billing. */
export type Billing = object;
