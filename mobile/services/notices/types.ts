/** The push gateway. */
export type Notices = object;
