import { Preferences } from '@second-take/contract';
import { useMe } from '@/hooks/useMe';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSetPreferencesMutation } from '@/store/me/api';

/** The form for `PreferencesFields`. `onSaved` is awaited, and its rejection becomes the form's `error`. */
export function usePreferencesForm(onSaved: () => unknown) {
  const [setPreferences] = useSetPreferencesMutation();
  return useSchemaForm(Preferences, useMe().preferences, async (body) => {
    await setPreferences({ body }).unwrap();
    await onSaved();
  });
}
