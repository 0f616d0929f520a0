import type { ReactElement } from 'react';

import type { IconName } from './icon-names';
import { ListRow } from './ListRow';
import { ListSection } from './ListSection';
import { Sheet } from './Sheet';

interface MenuItem {
  label: string;
  subtitle?: string;
  icon: IconName;
  iconColor?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  items: readonly MenuItem[];
}

/** A list of actions. Pressing one closes the sheet and then runs it. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactElement {
  function selectItem(item: MenuItem): void {
    sheetProps.onClose();
    item.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <ListSection>
        {items.map((item) => (
          <ListRow
            key={item.label}
            title={item.label}
            subtitle={item.subtitle}
            icon={item.icon}
            iconColor={item.iconColor}
            tone={item.isDestructive ? 'destructive' : undefined}
            onPress={() => selectItem(item)}
          />
        ))}
      </ListSection>
    </Sheet>
  );
}
