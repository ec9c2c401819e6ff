import type { ColorName } from '@/constants/colors';
import { Icon, type IconName } from './Icon';
import { Squircle } from './Squircle';

interface IconTileProps {
  icon: IconName;
  size?: number;
  tone?: ColorName;
  fill?: ColorName;
}

export function IconTile({ icon, size = 34, tone, fill = 'line' }: IconTileProps) {
  return (
    <Squircle
      radius={Math.round(size / 3)}
      fill={fill}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={Math.round(size * 0.47)} tone={tone} />
    </Squircle>
  );
}
