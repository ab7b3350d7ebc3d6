import { TESTS, type TestId, type TestUnit } from '@hoops/core/rating/tests.ts';
import { useState, type ComponentType, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useEntryErrorText } from '@/hooks/combine/useEntryErrorText';
import { useResultText } from '@/hooks/combine/useResultText';
import type { TestForm } from '@/hooks/combine/useTestForm';
import { useStrings } from '@/i18n/strings';
import { testFormStrings } from '@/i18n/testForm';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import type { IconName } from '../ui/Icon';
import { Column, EvenRow } from '../ui/Stack';
import { JumpTool } from './tools/JumpTool';
import { PassTimer } from './tools/PassTimer';
import { ShotCounter } from './tools/ShotCounter';
import { TimedTries } from './tools/TimedTries';
import type { ToolProps } from './tools/ToolSheet';
import { YoYoPacer } from './tools/YoYoPacer';

const TOOLS: Record<TestUnit, { Tool: ComponentType<ToolProps>; icon: IconName }> = {
  makes: { Tool: ShotCounter, icon: 'basketball' },
  s: { Tool: TimedTries, icon: 'stopwatch' },
  cm: { Tool: JumpTool, icon: 'calculator' },
  m: { Tool: YoYoPacer, icon: 'volume-high' },
  count: { Tool: PassTimer, icon: 'timer' },
};

/** A test's fields, with the tool that fills them in. */
export function EntryFields({ testId, form }: { testId: TestId; form: TestForm }): ReactElement {
  const t = useStrings(testFormStrings);
  const text = useResultText();
  const { unit } = TESTS[testId];
  const errorText = useEntryErrorText(unit);
  const [toolOpen, setToolOpen] = useState(false);
  const { Tool, icon } = TOOLS[unit];

  function input(name: 'value' | 'attempts', label: string): ReactElement {
    const { problem, ...field } = form.field(name);
    return (
      <Field
        {...field}
        measurement
        selectTextOnFocus
        label={label}
        unit={unit === 'count' ? undefined : text.unit(unit)}
        inputMode={unit === 's' || unit === 'cm' ? 'decimal' : 'numeric'}
        error={errorText(problem)}
      />
    );
  }

  function openTool(): void {
    Keyboard.dismiss();
    setToolOpen(true);
  }

  return (
    <Column gap={8}>
      <EvenRow>
        {input('value', t(`field.${unit}`))}
        {unit === 'makes' && input('attempts', t('attempts'))}
      </EvenRow>
      <Button look="amber" icon={icon} label={t(`tool.${unit}`)} onPress={openTool} style={styles.tool} />
      <Tool testId={testId} visible={toolOpen} onClose={() => setToolOpen(false)} onResult={form.fill} />
    </Column>
  );
}

const styles = StyleSheet.create({ tool: { paddingVertical: 13, borderRadius: 12 } });
