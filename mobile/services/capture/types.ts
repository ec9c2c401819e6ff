/** The recorder, picker, clip shrinker, film strip and location. */
export type Capture = object;
