import { endpoints } from '@second-take/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { Routes } from '@/constants/routes';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMe } from '@/hooks/useMe';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useUpdateIntroMutation } from '@/store/profileEditing/api';
import type { IntroText } from '@/store/uploads/types';
import { buildOwnCard } from '@/utils/cards';
import { toPlayableClip } from '@/utils/localMedia';
import { useIntroUploader } from './useIntroUploader';

const IntroTextFields = endpoints.updateMedia.body.pick({ prompt: true, caption: true }).required();

/** The member's own card with the intro in `params`, and the form that saves it with a prompt and caption. */
export function useIntroPreview(params: Routes['PreviewIntro']) {
  const me = useMe();
  const navigation = useAppNavigation();
  const startUpload = useIntroUploader();
  const [updateIntro] = useUpdateIntroMutation();
  const [hasPlaybackFailed, setHasPlaybackFailed] = useState(false);
  const intro =
    params.source === 'device'
      ? { ...toPlayableClip(params.clip, params.range), prompt: params.prompt }
      : params.intro;

  async function saveIntro(text: IntroText) {
    if (params.source === 'device') {
      startUpload({ file: params.clip, range: params.range, text, isPreviewed: !hasPlaybackFailed });
      return;
    }
    await updateIntro({ params: { id: params.intro.id }, body: { ...text, draft: false } }).unwrap();
    if (navigation.isFocused()) navigation.goBack();
  }

  const form = useSchemaForm(
    IntroTextFields,
    { prompt: intro.prompt, caption: intro.caption ?? '' },
    saveIntro,
  );
  const [prompt, caption] = useWatch({ control: form.control, name: ['prompt', 'caption'] });

  return {
    form,
    card: buildOwnCard(me, { ...intro, prompt, caption: caption?.trim() ?? null }),
    hasPlaybackFailed,
    setHasPlaybackFailed,
  };
}
