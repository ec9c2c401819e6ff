/** The system’s share sheet. */
export type Sharing = object;
