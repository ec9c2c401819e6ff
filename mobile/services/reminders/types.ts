/** Rating reminders scheduled on this device. */
export type Reminders = object;
