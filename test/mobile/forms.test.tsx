import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { ProfileFields } from '@second-take/contract';
import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { DateField } from '@/components/forms/DateField';
import { Button, FormTextField, InlineNotice } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useUpdateProfileMutation } from '@/store/me/api';
import { buildErrorReply } from './support/fakeServer';
import { renderScreen } from './support/renderScreen';

function NameForm() {
  const [updateProfile] = useUpdateProfileMutation();
  const { control, submit, error } = useSchemaForm(
    ProfileFields.pick({ displayName: true }),
    { displayName: '' },
    (body) => updateProfile({ body }).unwrap(),
  );
  return (
    <>
      <FormTextField control={control} name="displayName" label="Name" limit={30} />
      <InlineNotice tone="error" message={error} />
      <Button label="Save" onPress={submit} />
    </>
  );
}

async function submitName(user, name) {
  await user.paste(screen.getByLabelText('Name'), name);
  await user.press(screen.getByRole('button', { name: 'Save' }));
}

test('a form shows a schema validation error', async () => {
  const { user } = await renderScreen(NameForm);
  await submitName(user, ' 🧗 ');
  expect(await screen.findByText('Your name needs at least 2 characters.')).toBeOnTheScreen();
});

test('a form shows a field error from the server', async () => {
  const updateProfile = buildErrorReply('invalid', 'Choose another name.', { field: 'displayName' });
  const { user } = await renderScreen(NameForm, { handlers: { updateProfile } });
  await submitName(user, 'Ana');
  expect(await screen.findByText('Choose another name.')).toBeOnTheScreen();
});

test('a form keeps its input when the server is unreachable', async () => {
  const { user, server } = await renderScreen(NameForm);
  server.reachable = false;
  await submitName(user, ' Ana ');
  expect(await screen.findByText(/can’t reach Second Take/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(' Ana ');
});

test.each([
  ['date', '2 April 1999', ['date']],
  ['datetime', 'Fri 2 Apr 1999, 23:30', ['date', 'time']],
])(
  'the %s field shows what was picked in the phone’s own picker',
  async (mode, expectedText, androidDialogs) => {
    const picked = new Date(1999, 3, 2, 23, 30);
    const dialogs = [];
    jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation((dialog) => {
      dialogs.push(dialog.mode);
      dialog.onValueChange({}, picked);
    });
    const { user } = await renderScreen(function When() {
      const [value, setValue] = useState('');
      return <DateField label="When" mode={mode} value={value} onChange={setValue} />;
    });

    await user.press(screen.getByRole('button', { name: 'When' }));
    if (Platform.OS === 'ios')
      act(() => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, picked));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(dialogs).toEqual(Platform.OS === 'android' ? androidDialogs : []);
  },
);
