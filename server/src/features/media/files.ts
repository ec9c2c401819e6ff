export const SERVED_FILES = {
  photo: { main: 'large.webp', preview: 'small.webp' },
  video: { main: 'intro.mp4', preview: 'poster.webp' },
} as const;

export const SERVED_NAMES = Object.values(SERVED_FILES).flatMap(({ main, preview }) => [main, preview]);
export type ServedFile = (typeof SERVED_NAMES)[number];
export type StoredFile = ServedFile | 'original';

export const keyOf = ({ storageKey }: { storageKey: string }, file: StoredFile) => `${storageKey}.${file}`;
