import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { IconButton } from './IconButton';
import { spacing } from '@/theme/tokens';

interface CodeRowProps {
  code: string;
  copyAction: ButtonAction;
  shareAction: ButtonAction;
}

/** A join or share code with its copy and share buttons, for a `ListSection`. */
export function CodeRow({ code, copyAction, shareAction }: CodeRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="title" selectable style={styles.code}>
        {code}
      </AppText>
      <IconButton variant="plain" icon="copy" {...copyAction} />
      <IconButton variant="plain" icon="share" {...shareAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingLeft: spacing.lg },
  code: { flex: 1, letterSpacing: 1.5 },
});
