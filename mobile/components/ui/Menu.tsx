import { Button } from './Button';
import { Group } from './Group';
import { Row, type RowProps } from './Row';
import { Text } from './Text';

interface MenuProps {
  title: string;
  items: RowProps[];
  onCancel: () => void;
}

/** Action list content for a `Sheet`. */
export function Menu({ title, items, onCancel }: MenuProps) {
  return (
    <>
      <Text role="heading" variant="heading" centered>
        {title}
      </Text>
      <Group>
        {items.map((item) => (
          <Row key={item.label} trailing={null} {...item} />
        ))}
      </Group>
      <Button variant="secondary" label="Cancel" onPress={onCancel} />
    </>
  );
}
