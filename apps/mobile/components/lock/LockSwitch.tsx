import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/ui/FieldError';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useLockSwitch } from '@/hooks/lock/use-lock-switch';
import { accents } from '@/theme/tokens';

interface LockSwitchProps {
  isEnabled: boolean;
  onChange: (isEnabled: boolean) => void;
}

/** The app lock's row for a `ListSection`. */
export function LockSwitch({ isEnabled, onChange }: LockSwitchProps): ReactElement {
  const { t } = useTranslation('lock');
  const { refusalMessage, requestChange } = useLockSwitch(onChange);
  return (
    <>
      <SwitchRow
        icon="faceId"
        iconColor={accents.teal}
        title={t('switch.title')}
        subtitle={t('switch.subtitle')}
        value={isEnabled}
        onValueChange={requestChange}
      />
      <FieldError message={refusalMessage ?? undefined} />
    </>
  );
}
