import type { GenderGroup, Intent } from '@second-take/contract';
import type { Generated, GeneratedAlways } from 'kysely';

export interface ProfileTables {
  profiles: {
    userId: string;
    displayName: string | null;
    gender: string | null;
    genderGroup: GenderGroup | null;
    intent: Intent | null;
    bio: string | null;
    interests: string[] | null;
    lat: number | null;
    lng: number | null;
    place: string | null;
    locationUpdatedAt: Date | null;
    hideDistance: Generated<boolean>;
    setupFinishedAt: Date | null;
    hasFacePhoto: GeneratedAlways<boolean>;
    hasIntro: GeneratedAlways<boolean>;
    isLive: GeneratedAlways<boolean>;
  };
  preferences: {
    userId: string;
    genders: Generated<GenderGroup[]>;
    ageMin: Generated<number>;
    ageMax: Generated<number>;
    maxKm: Generated<number>;
    intents: Generated<Intent[]>;
  };
}
