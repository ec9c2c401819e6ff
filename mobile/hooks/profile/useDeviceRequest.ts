import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useServices } from '@/context/services';
import type { Permission } from '@/services/capture/types';

export type DeviceRequestState =
  | { status: 'idle' | 'pending' }
  | { status: 'denied'; permission: Permission }
  | { status: 'failed'; message: string };

const IDLE: DeviceRequestState = { status: 'idle' };

interface DeviceRequest<Result> {
  permissions: Permission[];
  getResult: () => Promise<Result>;
  onResult: (result: Result) => void;
  /** Shown if `getResult` rejects. */
  errorMessage: string;
}

/**
 * Runs a device call that needs permissions and can be slow, such as a picker that downloads from the cloud.
 * A result that arrives after `cancelRequest`, a newer request, or leaving the screen is ignored.
 */
export function useDeviceRequest() {
  const { capture } = useServices();
  const [state, setState] = useState(IDLE);
  const latestRequestId = useRef(0);

  const cancelRequest = useCallback(() => {
    latestRequestId.current++;
    setState(IDLE);
  }, []);
  useFocusEffect(useCallback(() => cancelRequest, [cancelRequest]));

  async function findDeniedPermission(permissions: Permission[]) {
    for (const permission of permissions) {
      if (!(await capture.requestPermission(permission))) return permission;
    }
    return null;
  }

  async function runRequest<Result>({
    permissions,
    getResult,
    onResult,
    errorMessage,
  }: DeviceRequest<Result>) {
    const requestId = ++latestRequestId.current;
    const isStale = () => requestId !== latestRequestId.current;
    setState({ status: 'pending' });
    try {
      const deniedPermission = await findDeniedPermission(permissions);
      if (isStale()) return;
      if (deniedPermission) {
        setState({ status: 'denied', permission: deniedPermission });
        return;
      }
      const result = await getResult();
      if (isStale()) return;
      setState(IDLE);
      onResult(result);
    } catch {
      if (!isStale()) setState({ status: 'failed', message: errorMessage });
    }
  }

  return {
    state,
    startRequest: <Result>(request: DeviceRequest<Result>) => void runRequest(request),
    cancelRequest,
    showError: (message: string) => setState({ status: 'failed', message }),
  };
}
