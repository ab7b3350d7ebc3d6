import type { DrillFilter } from '@hoops/core/catalog/search.ts';
import { SKILLS } from '@hoops/core/player/terms.ts';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Choice';
import { Field } from '@/components/ui/Field';
import { drillStrings } from '@/i18n/drills';
import { useStrings } from '@/i18n/strings';
import { termStrings } from '@/i18n/terms';
import { GUTTER } from '@/theme/layout';

interface DrillSearchProps {
  filter: DrillFilter;
  onChange: (change: Partial<DrillFilter>) => void;
}

/** The search field, and a row of skills under it. */
export function DrillSearch({ filter, onChange }: DrillSearchProps): ReactElement {
  const t = useStrings(drillStrings);
  const term = useStrings(termStrings);
  const clear = (
    <IconButton
      look="bare"
      tone="muted"
      icon="close-circle"
      label={t('clearSearch')}
      onPress={() => onChange({ query: '' })}
    />
  );
  return (
    <View>
      <View style={styles.field}>
        <Field
          label={t('search')}
          placeholder={t('searchHint')}
          value={filter.query}
          onChangeText={(query) => onChange({ query })}
          maxLength={80}
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          trailing={filter.query !== '' && clear}
        />
      </View>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('skill')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.skills}
      >
        {[undefined, ...SKILLS].map((skill) => (
          <Chip
            key={skill ?? 'all'}
            role="radio"
            label={skill ? term(`skill.${skill}`) : t('all')}
            selected={skill === filter.skill}
            onPress={() => onChange({ skill })}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: GUTTER },
  skills: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 12 },
});
