import { GENDER_LABELS, GenderGroup, LIMITS, ProfileFields } from '@second-take/contract';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { Chip, ChipGroup, FieldError, FormTextField, Section, Text } from '@/components/ui';
import { GENDER_GROUP_LABELS } from '@/constants/labels';

export const AboutFields = ProfileFields.pick({
  displayName: true,
  gender: true,
  genderGroup: true,
  intent: true,
});
type AboutValues = z.infer<typeof AboutFields>;

const LISTED_LABELS = [...GENDER_LABELS.keys()];
const COLLAPSED_LABELS = LISTED_LABELS.slice(0, GenderGroup.options.length);

/** The gender label, from the list or custom, and the group that filters use. */
export function GenderFields({ control }: { control: Control<AboutValues, unknown, AboutValues> }) {
  const { field: gender, fieldState: genderState } = useController({ control, name: 'gender' });
  const { field: group, fieldState: groupState } = useController({ control, name: 'genderGroup' });
  const hasGender = gender.value !== '';
  const [isCustom, setIsCustom] = useState(hasGender && !GENDER_LABELS.has(gender.value));
  const [isExpanded, setIsExpanded] = useState(
    hasGender &&
      (!COLLAPSED_LABELS.includes(gender.value) || GENDER_LABELS.get(gender.value) !== group.value),
  );

  function selectListedLabel(label: string) {
    setIsCustom(false);
    gender.onChange(label);
    group.onChange(GENDER_LABELS.get(label));
  }

  function selectCustomLabel() {
    if (!isCustom) gender.onChange('');
    setIsCustom(true);
  }

  return (
    <>
      <Section label="Gender">
        <ChipGroup role="radiogroup" aria-label="Gender">
          {(isExpanded ? LISTED_LABELS : COLLAPSED_LABELS).map((label) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              selected={!isCustom && gender.value === label}
              onPress={() => selectListedLabel(label)}
            />
          ))}
          {isExpanded ? (
            <Chip role="radio" label="In my own words" selected={isCustom} onPress={selectCustomLabel} />
          ) : (
            <Chip role="button" label="More" onPress={() => setIsExpanded(true)} />
          )}
        </ChipGroup>
        {!isCustom && <FieldError message={genderState.error?.message} />}
      </Section>
      {isCustom && (
        <FormTextField
          control={control}
          name="gender"
          label="Your gender"
          limit={LIMITS.genderLabel}
          enterKeyHint="done"
        />
      )}
      {isExpanded && (
        <Section label="Show me among">
          <ChipGroup role="radiogroup" aria-label="Show me among">
            {GenderGroup.options.map((option) => (
              <Chip
                key={option}
                role="radio"
                label={GENDER_GROUP_LABELS[option]}
                selected={group.value === option}
                onPress={() => group.onChange(option)}
              />
            ))}
          </ChipGroup>
          <FieldError message={groupState.error?.message} />
          <Text variant="caption" tone="muted">
            This decides who finds you. Your card shows only your label.
          </Text>
        </Section>
      )}
    </>
  );
}
