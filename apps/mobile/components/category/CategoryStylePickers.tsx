import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_ICON_NAMES } from '@/components/ui/icon-names';
import { IconTile } from '@/components/ui/IconTile';
import { OptionGrid } from '@/components/ui/OptionGrid';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { accents, radii, sizes } from '@/theme/tokens';

const COLUMN_COUNT = 6;
const COLOR_NAMES = [
  'green',
  'teal',
  'sky',
  'blue',
  'periwinkle',
  'indigo',
  'purple',
  'pink',
  'orange',
  'yellow',
  'brown',
  'gray',
] as const;

interface PickerProps {
  value: string;
  onChange: (value: string) => void;
}

export function CategoryColorPicker(pickerProps: PickerProps): ReactElement {
  const { t } = useTranslation('categories');
  const options = COLOR_NAMES.map((name) => ({
    value: accents[name],
    label: t(`colors.${name}`),
    content: <View style={[styles.swatch, { backgroundColor: accents[name] }]} />,
  }));
  return (
    <View>
      <SectionHeader title={t('editor.color')} />
      <OptionGrid
        label={t('editor.color')}
        columnCount={COLUMN_COUNT}
        options={options}
        {...pickerProps}
      />
    </View>
  );
}

export function CategoryIconPicker({
  color,
  ...pickerProps
}: PickerProps & { color: string }): ReactElement {
  const { t } = useTranslation('categories');
  const options = CATEGORY_ICON_NAMES.map((name) => ({
    value: name,
    label: t(`icons.${name}`),
    content: <IconTile icon={name} color={name === pickerProps.value ? color : accents.gray} />,
  }));
  return (
    <View>
      <SectionHeader title={t('editor.icon')} />
      <OptionGrid<string>
        label={t('editor.icon')}
        columnCount={COLUMN_COUNT}
        options={options}
        {...pickerProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { width: sizes.tile, height: sizes.tile, borderRadius: radii.tile },
});
