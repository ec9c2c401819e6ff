import { Intent } from '@second-take/contract';
import { useController, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { FieldError, FormTextField, OptionRow, Section } from '@/components/ui';
import { INTENT_LABELS } from '@/constants/labels';
import { useProfileForm } from '@/hooks/profile/useProfileForm';
import { useMe } from '@/hooks/useMe';
import { AboutFields, GenderFields } from './GenderFields';
import { ProfileFormFrame } from './ProfileStepFrame';

const INTENT_DETAILS: Record<Intent, string> = {
  serious: 'A relationship that lasts',
  casual: 'Good company, no big plans',
  either: 'See where it goes',
};

export function AboutScreen() {
  const { displayName, gender, genderGroup, intent } = useMe().profile;
  const form = useProfileForm('about', AboutFields, {
    displayName: displayName ?? '',
    gender: gender ?? '',
    genderGroup: genderGroup ?? undefined,
    intent: intent ?? undefined,
  });
  const { field: intentField, fieldState: intentState } = useController({
    control: form.control,
    name: 'intent',
  });
  // On a small screen, an invalid field can be below the fold.
  const hasErrors = Object.keys(useFormState({ control: form.control }).errors).length > 0;
  const errorSummary = hasErrors ? 'Finish the parts marked in red.' : undefined;

  return (
    <ProfileFormFrame
      form={{ ...form, error: form.error ?? errorSummary }}
      title="About you"
      help="This goes on your card. You can change it any time."
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        placeholder="What should people call you?"
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <GenderFields control={form.control} />
      <Section label="Looking for">
        <FieldError message={intentState.error?.message} />
        <View role="radiogroup" aria-label="Looking for" className="gap-2">
          {Intent.options.map((option) => (
            <OptionRow
              key={option}
              label={INTENT_LABELS[option]}
              detail={INTENT_DETAILS[option]}
              selected={intentField.value === option}
              onPress={() => intentField.onChange(option)}
            />
          ))}
        </View>
      </Section>
    </ProfileFormFrame>
  );
}
