import { Group, Row, Section, Segmented, SwitchRow } from '@/components/ui';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { devicePreferencesChanged, selectAutoplay, selectTheme } from '@/store/device/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

const THEME_OPTIONS = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'System' },
] as const;

export function AppearanceSection() {
  const dispatch = useAppDispatch();
  const currentTheme = useAppSelector(selectTheme);
  const isAutoplayEnabled = useAppSelector(selectAutoplay);
  const isMotionReduced = useReducedMotion();
  return (
    <Section label="Appearance">
      <Segmented
        label="Theme"
        options={THEME_OPTIONS}
        value={currentTheme}
        onChange={(theme) => dispatch(devicePreferencesChanged({ theme }))}
      />
      <Group>
        {isMotionReduced ? (
          <Row icon="play" label="Autoplay intros" detail="Your phone is set to reduce motion." value="Off" />
        ) : (
          <SwitchRow
            icon="play"
            label="Autoplay intros"
            value={isAutoplayEnabled}
            onChange={(autoplay) => dispatch(devicePreferencesChanged({ autoplay }))}
          />
        )}
      </Group>
    </Section>
  );
}
