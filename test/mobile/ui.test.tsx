import { render, screen } from '@testing-library/react-native';
import { Button, Sheet, Text } from '@/components/ui';
import { finishSheetDismissal } from './support/sheet';

test('Button has no growing child, which Yoga would stretch to the height of a centred parent', () => {
  render(<Button compact label="Cancel" onPress={jest.fn()} />);

  const growingViews = screen.root.findAll(({ props }) => /\b(grow|flex-1)\b/.test(props.className));

  expect(growingViews).toHaveLength(0);
});

describe('Sheet', () => {
  const buildSheet = (props) => (
    <Sheet label="Options" onClose={jest.fn()} {...props}>
      <Text>Content</Text>
    </Sheet>
  );

  test('calls onClosed once after it is dismissed', async () => {
    const onClosed = jest.fn();
    render(buildSheet({ open: true, onClosed }));

    screen.rerender(buildSheet({ open: false, onClosed }));
    await finishSheetDismissal('Options');

    expect(onClosed).toHaveBeenCalledTimes(1);
  });

  test('does not call onClosed when it mounts or opens', () => {
    const onClosed = jest.fn();
    render(buildSheet({ open: false, onClosed }));

    screen.rerender(buildSheet({ open: true, onClosed }));

    expect(onClosed).not.toHaveBeenCalled();
  });
});
