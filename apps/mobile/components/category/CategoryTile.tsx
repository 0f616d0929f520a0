import type { Category } from '@tallypaw/domain/documents/category';
import type { ReactElement } from 'react';

import { getCategoryIconName } from '@/components/ui/icon-names';
import { IconTile } from '@/components/ui/IconTile';
import { accents } from '@/theme/tokens';

interface CategoryTileProps {
  /** Undefined draws a neutral tile. */
  category: Pick<Category, 'icon' | 'color'> | undefined;
  size?: number;
}

export function CategoryTile({ category, size }: CategoryTileProps): ReactElement {
  return (
    <IconTile
      icon={category ? getCategoryIconName(category.icon) : 'tag'}
      color={category?.color ?? accents.gray}
      size={size}
    />
  );
}
