import { isAttacker } from '@hoops/core/board/cast.ts';
import type { DiagramFrame, DiagramLine } from '@hoops/core/court/diagram.ts';
import { MAX_FRAME_NOTE } from '@hoops/core/board/play.ts';
import { isPlayer, markerIn } from '@hoops/core/court/frames.ts';
import { useMemo } from 'react';
import { playStrings } from '@/i18n/plays';
import { useLanguage, useStrings } from '@/i18n/strings';

export interface FrameWords {
  /** Such as "5 screens for 1". */
  action: (frame: DiagramFrame, line: DiagramLine) => string;
  note: (frame: DiagramFrame) => string;
  /** The coach's note, or without one the frame's actions. */
  caption: (frame: DiagramFrame) => string;
}

export function useFrameWords(): FrameWords {
  const t = useStrings(playStrings);
  const language = useLanguage();
  return useMemo(() => {
    const action: FrameWords['action'] = (frame, { from, to, kind }) => {
      const [actor, target] = [from, to].map((id) => (typeof id === 'string' ? markerIn(frame, id) : undefined));
      const names = { actor: actor?.role.replace('O', '') ?? '', target: target?.role.replace('O', '') ?? '' };
      if (!target || !isPlayer(target) || kind === 'cut' || kind === 'dribble' || kind === 'shot') {
        return t(actor && !isAttacker(actor) && kind === 'cut' ? 'does.move' : `does.${kind}`, names);
      }
      return t(kind === 'screen' && isAttacker(target) ? 'does.screenFor' : `does.${kind}To`, names);
    };
    const note: FrameWords['note'] = ({ caption = '' }) => (typeof caption === 'string' ? caption : caption[language]);
    const actions = (frame: DiagramFrame): string => frame.lines.map((line) => action(frame, line)).join(', ');
    return { action, note, caption: (frame) => note(frame) || actions(frame).slice(0, MAX_FRAME_NOTE) };
  }, [t, language]);
}
