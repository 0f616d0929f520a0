import { PERSONALITIES, type Personality, type PetPalette } from '@tallypaw/domain/documents/pet';
import type { CurrencyCode } from '@tallypaw/domain/money/currency';
import type { FormId } from '@tallypaw/domain/pet/forms';
import { VOICES } from '@tallypaw/domain/pet/voices/voices';
import { fillTemplate } from '@tallypaw/domain/text/fill-template';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/icon-names';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';
import { accents, spacing } from '@/theme/tokens';

import { AnimatedPet } from './AnimatedPet';
import { PetScene } from './PetScene';
import { SpeechBubble } from './SpeechBubble';

interface PersonalityListProps {
  value: Personality;
  onChange: (personality: Personality) => void;
  footer?: string;
}

interface PersonalitySampleProps {
  value: Personality;
  currency: CurrencyCode;
  formId?: FormId;
  palette?: PetPalette | null;
}

const TILES: Record<Personality, { icon: IconName; iconColor: string }> = {
  kind: { icon: 'heart', iconColor: accents.pink },
  strict: { icon: 'gavel', iconColor: accents.indigo },
  intuitive: { icon: 'sparkles', iconColor: accents.purple },
  logical: { icon: 'calculator', iconColor: accents.blue },
  cheerful: { icon: 'sun', iconColor: accents.yellow },
};

/** $4, or ¥400: a plausible price for the sample line's coffee. */
const SAMPLE_AMOUNT_MINOR = 400;

export function PersonalityList({ value, onChange, footer }: PersonalityListProps): ReactElement {
  const { t } = useTranslation('pet');

  return (
    <ListSection footer={footer}>
      {PERSONALITIES.map((personality) => (
        <ListRow
          key={personality}
          {...TILES[personality]}
          title={t(`personality.${personality}.name`)}
          subtitle={t(`personality.${personality}.description`)}
          accessory="radio"
          isChecked={personality === value}
          onPress={() => onChange(personality)}
        />
      ))}
    </ListSection>
  );
}

export function PersonalitySample({
  value,
  currency,
  formId = 'hatchling',
  palette,
}: PersonalitySampleProps): ReactElement {
  const { formatWholeMoney } = useMoneyFormat();
  const amount = formatWholeMoney(SAMPLE_AMOUNT_MINOR, currency);

  return (
    <PetScene>
      <View style={styles.row}>
        <AnimatedPet formId={formId} palette={palette} size={150} hopKey={value} />
        <SpeechBubble
          text={fillTemplate(VOICES[value].sample, { amount })}
          align="left"
          style={styles.bubble}
        />
      </View>
    </PetScene>
  );
}

/** The five personalities under a scene in which the pet says the selected one's sample line. */
export function PersonalityPicker(
  props: PersonalityListProps & PersonalitySampleProps,
): ReactElement {
  return (
    <View style={styles.picker}>
      <PersonalitySample {...props} />
      <PersonalityList {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch' },
  bubble: { flex: 1, marginBottom: spacing.xxl },
});
