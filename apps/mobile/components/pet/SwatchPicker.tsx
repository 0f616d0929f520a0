import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListSection } from '@/components/ui/ListSection';
import { Touchable } from '@/components/ui/Touchable';
import {
  PET_DETAIL_COLORS,
  PET_PALETTE_NAMES,
  PET_PALETTES,
  type PetPaletteName,
} from '@/theme/pet-colors';
import { radii, sizes, spacing } from '@/theme/tokens';

interface SwatchPickerProps {
  title: string;
  footer?: string;
  /** The colour of each palette that the swatches show. */
  shade: 'main' | 'dark';
  value: PetPaletteName;
  onChange: (paletteName: PetPaletteName) => void;
}

export function SwatchPicker({
  title,
  footer,
  shade,
  value,
  onChange,
}: SwatchPickerProps): ReactElement {
  const { t } = useTranslation('pet');

  return (
    <ListSection title={title} footer={footer}>
      <View role="radiogroup" style={styles.swatches}>
        {PET_PALETTE_NAMES.map((name) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={name === value}
            aria-label={t('create.swatchLabel', { part: title, color: t(`create.colors.${name}`) })}
            onPress={() => onChange(name)}
            style={styles.cell}
          >
            <View style={[styles.swatch, { backgroundColor: PET_PALETTES[name][shade] }]}>
              {name === value && <Icon name="check" color={PET_DETAIL_COLORS.ink} />}
            </View>
          </Touchable>
        ))}
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  cell: { width: '25%', minHeight: sizes.row, alignItems: 'center', justifyContent: 'center' },
  swatch: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
