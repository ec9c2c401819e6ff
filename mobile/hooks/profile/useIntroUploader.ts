import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMe } from '@/hooks/useMe';
import { useAppDispatch } from '@/store/hooks';
import { uploadIntro, type IntroSource } from '@/store/uploads/thunks';

/** Returns a function that queues the upload and closes the recorder, the trimmer and the preview. */
export function useIntroUploader() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isSetup = useMe().setupStep !== null;
  return (source: IntroSource) => {
    dispatch(uploadIntro(source));
    if (isSetup) navigation.popTo('Setup');
    else navigation.popTo('EditIntro');
  };
}
