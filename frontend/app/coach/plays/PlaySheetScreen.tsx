import { frameCount } from '@hoops/core/board/frames.ts';
import { printableSheet } from '@hoops/core/board/print.ts';
import chunk from 'lodash/chunk.js';
import kebabCase from 'lodash/kebabCase.js';
import range from 'lodash/range.js';
import { useRef, useState, type ReactElement } from 'react';
import type { View } from 'react-native';
import { FrameSheet } from '@/components/plays/FrameSheet';
import { Button } from '@/components/ui/Button';
import { ChipChoice } from '@/components/ui/Choice';
import { Loaded } from '@/components/ui/Loaded';
import { Page } from '@/components/ui/Page';
import { EvenRow } from '@/components/ui/Stack';
import { toast } from '@/context/overlays';
import { useFrameWords } from '@/hooks/plays/useFrameWords';
import { useOpenPlay } from '@/hooks/plays/usePlaybook';
import { useTeam } from '@/hooks/teams/useTeams';
import { useErrorText } from '@/hooks/useErrorText';
import { useShareImage } from '@/hooks/useShareImage';
import { playStrings } from '@/i18n/plays';
import { useLanguage, useStrings } from '@/i18n/strings';
import { printPage } from '@/platform/print';
import { COURT_INKS } from '@/theme/courtInks';
import type { ScreenProps } from '../../navigation/screenTable';

/** A taller picture would pass what a phone can capture, and a chat app would shrink it past reading. */
const FRAMES_PER_IMAGE = 12;

export function PlaySheetScreen({ route }: ScreenProps<'PlaySheet'>): ReactElement {
  const t = useStrings(playStrings);
  const language = useLanguage();
  const words = useFrameWords();
  const errorText = useErrorText();
  const read = useOpenPlay(route.params);
  const teamName = useTeam(route.params.teamId).data?.name ?? '';
  const [part, setPart] = useState(0);
  const sheet = useRef<View>(null);

  const name = read.data?.name || t('untitled');
  const frames = read.data?.frames ?? [];
  const parts = chunk(range(0, frameCount(frames), 1), FRAMES_PER_IMAGE);
  const { share, sharing } = useShareImage(sheet, kebabCase(name.replace(/[^\p{L}\p{N}]/gu, ' ')) || 'play');

  function print(): void {
    const captions = frames.slice(0, -1).map(words.caption);
    // Paper is white in either theme.
    const html = printableSheet({ name, teamName, language, frames, captions, inks: COURT_INKS.light });
    printPage(html).catch((error: unknown) => toast(errorText(error), 'problem'));
  }

  return (
    <Page
      title={t('export')}
      footer={
        read.data && (
          <EvenRow>
            <Button look="secondary" icon="print-outline" label={t('print')} onPress={print} />
            <Button icon="share-outline" label={t('shareImage')} busy={sharing} onPress={share} />
          </EvenRow>
        )
      }
    >
      {parts.length > 1 && (
        <ChipChoice
          label={t('sheetPart')}
          options={parts.map((shown, value) => ({ value, label: `${shown[0]! + 1}–${shown.at(-1)! + 1}` }))}
          value={part}
          onChange={setPart}
        />
      )}
      <Loaded read={read}>
        {() => <FrameSheet ref={sheet} {...{ name, teamName, frames }} shown={parts[part] ?? parts[0] ?? []} />}
      </Loaded>
    </Page>
  );
}
