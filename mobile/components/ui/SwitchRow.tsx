import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { joinClasses } from '@/utils/joinClasses';
import { Row, type RowProps } from './Row';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

function Switch({ on }: { on: boolean }) {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(on ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <View className={joinClasses('w-12 items-start rounded-full p-0.5', on ? 'bg-primary' : 'bg-outline')}>
      <Animated.View style={slide}>
        <View className={joinClasses('h-6 w-6 rounded-full', on ? 'bg-on-primary' : 'bg-white')} />
      </Animated.View>
    </View>
  );
}

interface SwitchRowProps extends Pick<RowProps, 'label' | 'detail' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps) {
  return (
    <Touchable role="switch" aria-checked={value} disabled={disabled} onPress={() => onChange(!value)}>
      <Row {...row} trailing={<Switch on={value} />} />
    </Touchable>
  );
}
