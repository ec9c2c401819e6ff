import path from 'node:path';

export const inProject = (...parts: string[]): string => path.join(import.meta.dirname, '../..', ...parts);
