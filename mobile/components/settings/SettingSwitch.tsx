import { SwitchRow, type IconName } from '@/components/ui';
import { useMemberSetting, type BooleanSettingName } from '@/hooks/account/useMemberSetting';

interface SettingSwitchProps {
  name: BooleanSettingName;
  icon: IconName;
  label: string;
  detail?: string;
}

export function SettingSwitch({ name, ...rowProps }: SettingSwitchProps) {
  const { value, saveValue } = useMemberSetting(name);
  return <SwitchRow {...rowProps} value={value} onChange={saveValue} />;
}
