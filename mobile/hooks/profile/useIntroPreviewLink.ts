import { Intro, type Media } from '@second-take/contract';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** Returns a press handler that previews `media`, which must be a processed video when it is called. */
export function useIntroPreviewLink(media: Media | undefined) {
  const navigation = useAppNavigation();
  return () =>
    navigation.navigate('PreviewIntro', {
      source: media?.draft ? 'draft' : 'published',
      intro: Intro.parse(media),
    });
}
