import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Intro, SetupStep } from '@second-take/contract';
import type { DecodableClip, TrimmableClip } from '@/utils/localMedia';
import type { TrimRange } from '@/utils/trimRange';

export type SetupRoutes = Record<SetupStep, undefined>;

export type ProfileRoutes = {
  Setup: NavigatorScreenParams<SetupRoutes> | undefined;

  Recorder: undefined;
  /** `recordedPrompt` is set only for a clip from the recorder. */
  TrimIntro: { clip: TrimmableClip; recordedPrompt?: string };
  PreviewIntro:
    | { source: 'device'; clip: DecodableClip; range: TrimRange; prompt: string | null }
    | { source: 'draft' | 'published'; intro: Intro };

  EditProfile: undefined;
  EditAbout: undefined;
  EditPhotos: undefined;
  EditIntro: undefined;
  EditBio: undefined;
  EditInterests: undefined;
  Preferences: undefined;
  Location: undefined;
};
