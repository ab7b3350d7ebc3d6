import { MAX_FOCUS_SKILLS, type AccountSettings } from '@hoops/core/player/account.ts';
import { LEVELS, POSITIONS, SKILLS, type Skill } from '@hoops/core/player/terms.ts';
import { useState, type ReactElement } from 'react';
import { onboardingStrings } from '@/i18n/onboarding';
import { useStrings } from '@/i18n/strings';
import { termStrings } from '@/i18n/terms';
import { Chip, ChipChoice, Segmented } from '../ui/Choice';
import { Labelled } from '../ui/Field';
import { Column, Row } from '../ui/Stack';

export type GameSettings = Pick<AccountSettings, 'position' | 'level' | 'focusSkills'>;

interface GameChoicesProps {
  value: GameSettings;
  onChange: (change: Partial<GameSettings>) => void;
  /** Fields to mark as unanswered. */
  missing?: Partial<Record<keyof GameSettings, unknown>>;
  /** In Settings every change is saved, so the last skill cannot be taken off. */
  keepOneSkill?: boolean;
}

/** Position, level and focus skills, for onboarding and Settings. */
export function GameChoices({ value, onChange, missing = {}, keepOneSkill }: GameChoicesProps): ReactElement {
  const t = useStrings(onboardingStrings);
  const term = useStrings(termStrings);
  const [skillLimit, setSkillLimit] = useState<'tooManySkills' | 'lastSkill'>();
  const { position, level, focusSkills } = value;
  const errorOf = (field: keyof GameSettings): string | undefined => (missing[field] ? t(`error.${field}`) : undefined);

  function toggleSkill(skill: Skill): void {
    const next = focusSkills.includes(skill) ? focusSkills.filter((other) => other !== skill) : [...focusSkills, skill];
    if (next.length > MAX_FOCUS_SKILLS) return setSkillLimit('tooManySkills');
    if (next.length === 0 && keepOneSkill) return setSkillLimit('lastSkill');
    setSkillLimit(undefined);
    onChange({ focusSkills: next });
  }

  return (
    <Column gap={20}>
      <Labelled
        label={term('position')}
        hint={position ? term(`position.${position}`) : undefined}
        error={errorOf('position')}
      >
        <Segmented
          label={term('position')}
          value={position}
          onChange={(next) => onChange({ position: next })}
          options={POSITIONS.map((id) => ({ value: id, short: id, label: `${id}, ${term(`position.${id}`)}` }))}
        />
      </Labelled>
      <Labelled label={term('level')} hint={level ? t(`levelHint.${level}`) : undefined} error={errorOf('level')}>
        <ChipChoice
          paired
          label={term('level')}
          value={level}
          onChange={(next) => onChange({ level: next })}
          options={LEVELS.map((id) => ({ value: id, label: term(`level.${id}`) }))}
        />
      </Labelled>
      <Labelled
        label={term('focusSkills')}
        hint={t('focusHint')}
        error={skillLimit ? t(skillLimit) : errorOf('focusSkills')}
      >
        <Row wrap gap={8}>
          {SKILLS.map((skill) => (
            <Chip
              key={skill}
              label={term(`skill.${skill}`)}
              selected={focusSkills.includes(skill)}
              onPress={() => toggleSkill(skill)}
            />
          ))}
        </Row>
      </Labelled>
    </Column>
  );
}
