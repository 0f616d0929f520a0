import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import type { ColorName } from '@/theme/tokens';

const MAX_LARGE_TEXT_LENGTH = 11;

interface HeadlineAmountProps {
  text: string;
  color?: ColorName;
}

/** A card's main figure, which shrinks instead of wrapping. */
export function HeadlineAmount({ text, color }: HeadlineAmountProps): ReactElement {
  return (
    <AppText
      variant={text.length > MAX_LARGE_TEXT_LENGTH ? 'title' : 'largeTitle'}
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {text}
    </AppText>
  );
}
