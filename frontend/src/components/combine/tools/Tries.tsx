import { PROTOCOLS } from '@hoops/core/rating/protocols.ts';
import type { TestId } from '@hoops/core/rating/tests.ts';
import type { ReactElement } from 'react';
import { useResultText } from '@/hooks/combine/useResultText';
import type { Tries } from '@/hooks/combine/useTries';
import { useStrings } from '@/i18n/strings';
import { testFormStrings } from '@/i18n/testForm';
import { themedStyles } from '@/theme/usePalette';
import { Button, IconButton } from '../../ui/Button';
import { Pill } from '../../ui/Pill';
import { Column, Row } from '../../ui/Stack';
import { Txt } from '../../ui/Txt';
import { StartHint } from './Dial';
import { UseResultButton } from './ToolSheet';

export function useTryLabel(testId: TestId): (number: number) => string {
  const t = useStrings(testFormStrings);
  const total = PROTOCOLS[testId].tries;
  return (number) => (total > 1 && number <= total ? t('tryOf', { number, total }) : t('try', { number }));
}

export function TryList({ tries }: { tries: Tries }): ReactElement {
  const t = useStrings(testFormStrings);
  const text = useResultText();
  const styles = useStyles();
  if (tries.all.length === 0) return <StartHint />;
  return (
    <Column gap={0}>
      {tries.all.map((result, index) => (
        <Row key={index} gap={8} style={styles.row}>
          <Txt kind="label" style={styles.number}>
            {t('try', { number: index + 1 })}
          </Txt>
          {result === tries.best && tries.all.length > 1 && <Pill accent="amber" icon="trophy" label={t('best')} />}
          <Txt kind="heading">{text.full(result)}</Txt>
          <IconButton
            look="bare"
            tone="muted"
            icon="close"
            label={t('dropTry', { number: index + 1 })}
            onPress={() => tries.drop(index)}
          />
        </Row>
      ))}
    </Column>
  );
}

interface TryButtonsProps {
  testId: TestId;
  tries: Tries;
  onStart: () => void;
  onUse: () => void;
}

/** Between tries. Another try is the main button until the protocol's number is reached. */
export function TryButtons({ testId, tries, onStart, onUse }: TryButtonsProps): ReactElement {
  const t = useStrings(testFormStrings);
  const moreToDo = tries.all.length < PROTOCOLS[testId].tries;
  return (
    <Column gap={8}>
      <Button
        look={moreToDo ? 'primary' : 'secondary'}
        icon="play"
        label={t(tries.best ? 'anotherTry' : 'start')}
        onPress={onStart}
      />
      {tries.best && <UseResultButton result={tries.best} quiet={moreToDo} onPress={onUse} />}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { borderTopWidth: 1, borderColor: colors.border },
  number: { flex: 1 },
}));
