import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/use-services';

import { Banner } from './Banner';
import { EmptyState } from './EmptyState';

const PERMISSION_ICONS = {
  camera: 'camera',
  microphone: 'microphoneOff',
  notifications: 'bellOff',
  photos: 'photo',
} as const;

interface PermissionNoticeProps {
  permission: keyof typeof PERMISSION_ICONS;
  /** Draws a banner, for use beside other content. */
  isCompact?: boolean;
  /** Alternatives drawn under the Settings button of the full notice. */
  children?: ReactNode;
}

export function PermissionNotice({
  permission,
  isCompact = false,
  children,
}: PermissionNoticeProps): ReactElement {
  const { t } = useTranslation('common');
  const { systemSettings } = useServices();
  const content = {
    icon: PERMISSION_ICONS[permission],
    title: t(`permission.${permission}.title`),
    message: t(`permission.${permission}.message`),
    action: { label: t('permission.openSettings'), onPress: () => void systemSettings.open() },
  };
  return isCompact ? (
    <Banner {...content} tone="warning" />
  ) : (
    <EmptyState {...content}>{children}</EmptyState>
  );
}
