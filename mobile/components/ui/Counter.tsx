import { textLength } from '@second-take/contract';
import { Text } from './Text';

/** Uses the same length rule as the server. `text` may exceed `limit`, so pasted text is never truncated. */
export function Counter({ text, limit }: { text: string; limit: number }) {
  const length = textLength(text);
  return (
    <Text variant="caption" tone={length > limit ? 'error' : 'muted'}>
      {length.toLocaleString('en')} / {limit.toLocaleString('en')}
    </Text>
  );
}
