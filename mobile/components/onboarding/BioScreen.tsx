import { LIMITS, ProfileFields } from '@second-take/contract';
import { FormTextField, InlineNotice } from '@/components/ui';
import { useProfileForm } from '@/hooks/profile/useProfileForm';
import { useMe } from '@/hooks/useMe';
import { ProfileFormFrame } from './ProfileStepFrame';

const BioFields = ProfileFields.pick({ bio: true });

export function BioScreen() {
  const form = useProfileForm('bio', BioFields, { bio: useMe().profile.bio });
  return (
    <ProfileFormFrame
      form={form}
      title="Say a little more"
      help="What didn’t fit in your intro? This part is optional."
    >
      <FormTextField
        control={form.control}
        name="bio"
        label="Bio"
        placeholder="Slow runner, fast eater. Ask me about…"
        multiline
        limit={LIMITS.bio}
      />
      <InlineNotice
        icon="bulb"
        message="Details start conversations. Name the dish, the trail or the song."
      />
    </ProfileFormFrame>
  );
}
