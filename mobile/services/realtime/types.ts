/** The socket to the server. */
export type Realtime = object;
