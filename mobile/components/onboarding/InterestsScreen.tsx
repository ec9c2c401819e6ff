import { LIMITS, ProfileFields } from '@second-take/contract';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Chip, ChipGroup, FieldError, InlineNotice, Section, TextField } from '@/components/ui';
import { useProfileForm } from '@/hooks/profile/useProfileForm';
import { useMe } from '@/hooks/useMe';
import { useAppDispatch } from '@/store/hooks';
import { toastShown } from '@/store/toast/slice';
import { searchInterests } from '@/utils/interestSearch';
import { ProfileFormFrame } from './ProfileStepFrame';

const InterestFields = ProfileFields.pick({ interests: true });

export function InterestsScreen() {
  const dispatch = useAppDispatch();
  const form = useProfileForm('interests', InterestFields, { interests: useMe().profile.interests });
  const { field, fieldState } = useController({ control: form.control, name: 'interests' });
  const [query, setQuery] = useState('');
  const sections = searchInterests(query);
  const selectedIds = field.value;

  function toggleInterest(id: string) {
    if (selectedIds.includes(id)) field.onChange(selectedIds.filter((selectedId) => selectedId !== id));
    else if (selectedIds.length < LIMITS.interests) field.onChange([...selectedIds, id]);
    else dispatch(toastShown(`You’ve chosen ${LIMITS.interests}. Remove one to add another.`));
  }

  return (
    <ProfileFormFrame
      form={form}
      title="What are you into?"
      help={`${selectedIds.length} of ${LIMITS.interests} chosen. Shared ones light up on your card.`}
    >
      <TextField kind="search" label="Search interests" value={query} onChangeText={setQuery} />
      <FieldError message={fieldState.error?.message} />
      {sections.map(({ category, interests }) => (
        <Section key={category} label={category}>
          <ChipGroup>
            {interests.map(({ id, label, emoji }) => (
              <Chip
                key={id}
                label={label}
                emoji={emoji}
                selected={selectedIds.includes(id)}
                onPress={() => toggleInterest(id)}
              />
            ))}
          </ChipGroup>
        </Section>
      ))}
      {sections.length === 0 && (
        <InlineNotice
          icon="search"
          title="Nothing by that name"
          message="Try another word, or mention it in your bio."
        />
      )}
    </ProfileFormFrame>
  );
}
