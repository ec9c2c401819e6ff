import type { MemberSettings } from '@second-take/contract';
import { useState } from 'react';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useMe } from '@/hooks/useMe';
import { useUpdateSettingsMutation } from '@/store/me/api';

export type BooleanSettingName = Exclude<keyof MemberSettings, 'timeZone'>;

/** A server-side setting with an optimistic update. On failure it reverts, and a toast shows the error. */
export function useMemberSetting(name: BooleanSettingName) {
  const savedValue = useMe().settings[name];
  const [updateSettings] = useUpdateSettingsMutation();
  const [pendingValue, setPendingValue] = useState(savedValue);
  const [saveValue, isSaving] = useAsyncAction((value: boolean) => {
    setPendingValue(value);
    return updateSettings({ body: { [name]: value } }).unwrap();
  });
  return { value: isSaving ? pendingValue : savedValue, saveValue };
}
