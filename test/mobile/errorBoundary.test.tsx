import { screen } from '@testing-library/react-native';
import { AppErrorBoundary } from '@/components/shell/AppErrorBoundary';
import { Text } from '@/components/ui';
import { renderScreen } from './support/renderScreen';

test('a screen that crashes offers a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function ThrowingChild() {
    if (shouldThrow) throw new Error('Simulated render error');
    return <Text>Working again</Text>;
  }
  const { user } = await renderScreen(function TestScreen() {
    return (
      <AppErrorBoundary>
        <ThrowingChild />
      </AppErrorBoundary>
    );
  });

  shouldThrow = false;
  await user.press(screen.getByRole('button', { name: 'Back to the start' }));

  expect(screen.getByText('Working again')).toBeOnTheScreen();
});
