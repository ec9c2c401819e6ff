import type { NavigatorScreenParams } from '@react-navigation/native';
import type { SetupStep } from '@second-take/contract';

export type SetupRoutes = Record<SetupStep, undefined>;

export type ProfileRoutes = {
  Setup: NavigatorScreenParams<SetupRoutes> | undefined;

  Recorder: undefined;
  TrimIntro: undefined;
  PreviewIntro: undefined;

  EditProfile: undefined;
  EditAbout: undefined;
  EditPhotos: undefined;
  EditIntro: undefined;
  EditBio: undefined;
  EditInterests: undefined;
  Preferences: undefined;
  Location: undefined;
};
