import { LIMITS } from '@second-take/contract';
import { useController } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { CardFace } from '@/components/discover/CardFace';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { Button, FormTextField, Header, InlineNotice, Screen } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { useIntroPreview } from '@/hooks/profile/useIntroPreview';
import { PromptPicker } from './PromptPicker';

// Close to the card's size in Discover, with the prompt visible below it.
const CARD_HEIGHT_RATIO = 0.62;
const MIN_CARD_HEIGHT = 370;

const SUBMIT_LABELS = { device: 'Use this intro', draft: 'Use this intro', published: 'Save' };

export function PreviewScreen({ route: { params } }: ScreenProps<'PreviewIntro'>) {
  const { height: windowHeight } = useWindowDimensions();
  const { form, card, hasPlaybackFailed, setHasPlaybackFailed } = useIntroPreview(params);
  const { field: prompt } = useController({ control: form.control, name: 'prompt' });
  const isPreviewDeferred = hasPlaybackFailed && params.source === 'device';

  return (
    <Screen
      header={<Header title="How you’ll appear" />}
      footer={
        <>
          <InlineNotice tone="error" message={form.error} />
          <Button
            label={isPreviewDeferred ? 'Upload, then preview' : SUBMIT_LABELS[params.source]}
            busy={form.busy}
            disabled={hasPlaybackFailed && params.source === 'draft'}
            onPress={form.submit}
          />
        </>
      }
    >
      <View style={{ height: Math.max(windowHeight * CARD_HEIGHT_RATIO, MIN_CARD_HEIGHT) }}>
        <CardFace
          card={card}
          myInterestIds={[]}
          onProgress={({ currentTime }) => currentTime > 0 && setHasPlaybackFailed(false)}
          onVideoError={() => setHasPlaybackFailed(true)}
        />
      </View>
      <PromptPicker prompt={prompt.value} onChange={prompt.onChange} />
      <FormTextField
        control={form.control}
        name="caption"
        label="Caption (optional)"
        placeholder="Shown while your intro plays muted"
        multiline
        limit={LIMITS.caption}
      />
      <DiscardGuard isDirty={form.dirty && !form.busy} />
    </Screen>
  );
}
