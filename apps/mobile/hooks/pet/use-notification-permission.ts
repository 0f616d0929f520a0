import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';
import type { NotificationPermission } from '@/lib/services/notifier';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

interface NotificationPermissionState {
  /** Undefined until it has been read. */
  permission: NotificationPermission | undefined;
  isRequesting: boolean;
  requestPermission: () => void;
}

/** Reads the permission again when the app returns, since the user may have visited Settings. */
export function useNotificationPermission(): NotificationPermissionState {
  const { notifier, appLifecycle } = useServices();
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifier.getPermission(),
  });
  const request = useMutation({
    mutationFn: () => notifier.requestPermission(),
    onSuccess: (answer) => queryClient.setQueryData(PERMISSION_QUERY_KEY, answer),
  });

  useEffect(
    () =>
      appLifecycle.subscribe((state) => {
        if (state === 'active') void refetch();
      }),
    [appLifecycle, refetch],
  );

  return { permission, isRequesting: request.isPending, requestPermission: () => request.mutate() };
}
