import { GenderGroup, Intent, LIMITS, type Preferences } from '@second-take/contract';
import { useController, type Control } from 'react-hook-form';
import { Chip, ChipGroup, FieldError, Group, Section, SliderRow } from '@/components/ui';
import { GENDER_GROUP_LABELS, INTENT_LABELS } from '@/constants/labels';
import { formatMaxAge } from '@/utils/preferences';

interface MultiSelectProps<Option extends string> {
  label: string;
  options: Option[];
  optionLabels: Record<Option, string>;
  value: Option[];
  error: string | undefined;
  onChange: (value: Option[]) => void;
}

function MultiSelect<Option extends string>({
  label,
  options,
  optionLabels,
  value,
  error,
  onChange,
}: MultiSelectProps<Option>) {
  const toggleOption = (option: Option) =>
    onChange(value.includes(option) ? value.filter((item) => item !== option) : [...value, option]);
  return (
    <Section label={label}>
      <ChipGroup role="group" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option}
            label={optionLabels[option]}
            selected={value.includes(option)}
            onPress={() => toggleOption(option)}
          />
        ))}
      </ChipGroup>
      <FieldError message={error} />
    </Section>
  );
}

export function PreferencesFields({ control }: { control: Control<Preferences, unknown, Preferences> }) {
  const { field: genders, fieldState: gendersState } = useController({ control, name: 'genders' });
  const { field: intents, fieldState: intentsState } = useController({ control, name: 'intents' });
  const { field: ageMin } = useController({ control, name: 'ageMin' });
  const { field: ageMax } = useController({ control, name: 'ageMax' });
  const { field: maxKm } = useController({ control, name: 'maxKm' });

  // Each bound moves the other when they cross, so the range is always valid.
  function changeMinAge(age: number) {
    ageMin.onChange(age);
    if (age > ageMax.value) ageMax.onChange(age);
  }

  function changeMaxAge(age: number) {
    ageMax.onChange(age);
    if (age < ageMin.value) ageMin.onChange(age);
  }

  return (
    <>
      <MultiSelect
        label="Show me"
        options={GenderGroup.options}
        optionLabels={GENDER_GROUP_LABELS}
        value={genders.value}
        error={gendersState.error?.message}
        onChange={genders.onChange}
      />
      <MultiSelect
        label="Who are looking for"
        options={Intent.options}
        optionLabels={INTENT_LABELS}
        value={intents.value}
        error={intentsState.error?.message}
        onChange={intents.onChange}
      />
      <Section label="Age and distance">
        <Group>
          <SliderRow
            label="Youngest age"
            {...LIMITS.age}
            value={ageMin.value}
            valueText={String(ageMin.value)}
            onChange={changeMinAge}
          />
          <SliderRow
            label="Oldest age"
            {...LIMITS.age}
            value={ageMax.value}
            valueText={formatMaxAge(ageMax.value)}
            onChange={changeMaxAge}
          />
          <SliderRow
            label="Maximum distance"
            {...LIMITS.distanceKm}
            value={maxKm.value}
            valueText={`${maxKm.value} km`}
            onChange={maxKm.onChange}
          />
        </Group>
      </Section>
    </>
  );
}
