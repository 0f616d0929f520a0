import type { CategoryLabel } from '@tallypaw/domain/documents/category';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryTile } from '@/components/category/CategoryTile';
import { AppText } from '@/components/ui/AppText';
import { RowSeparator } from '@/components/ui/RowSeparator';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/theme/tokens';

interface CategoryBlockRowProps {
  category: CategoryLabel;
  /** Drawn beside the name. */
  trailing: ReactNode;
  /** Drawn below the name and `trailing`, at the row's full width. */
  children: ReactNode;
  onPress?: () => void;
}

export function CategoryBlockRow({
  category,
  trailing,
  children,
  onPress,
}: CategoryBlockRowProps): ReactElement {
  const content = (
    <View style={styles.row}>
      <CategoryTile category={category} />
      <View style={styles.body}>
        <RowSeparator inset={0} />
        <View style={styles.heading}>
          <AppText numberOfLines={2} style={styles.name}>
            {category.name}
          </AppText>
          {trailing}
        </View>
        {children}
      </View>
    </View>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.lg },
  body: { flex: 1, gap: 5, paddingVertical: 10, paddingRight: spacing.lg },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexGrow: 1, flexBasis: '35%' },
});
