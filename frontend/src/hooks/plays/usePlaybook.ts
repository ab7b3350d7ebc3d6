import type { List } from '@hoops/core/api/list.ts';
import { newPlay } from '@hoops/core/board/formations.ts';
import { openOnBoard } from '@hoops/core/board/frames.ts';
import type { Play } from '@hoops/core/board/play.ts';
import { playbookOf, type Draft, type PlaybookEntry, type PlayContent } from '@hoops/core/board/playbook.ts';
import { framesOfTemplate } from '@hoops/core/board/templates/template.ts';
import { TEMPLATES } from '@hoops/core/board/templates/templates.ts';
import { useEffect, useMemo, useState } from 'react';
import { useLanguage } from '@/i18n/strings';
import { draftKey, draftsOf } from '@/offline/playDrafts';
import type { TeamRead } from '../teams/useTeams';
import { useDeviceValue } from '../useDeviceValue';
import { useInView } from '../useInView';
import { useWorkspace } from '../useWorkspace';
import { useTeamPlays } from './useTeamPlays';

/** A play that is not in the playbook yet names its `template`, or `blank`. */
export interface PlayAddress {
  teamId: string;
  playId: string;
  template?: string;
}

function useDrafts(teamId: string): Draft[] {
  const { values } = useWorkspace();
  const [drafts, setDrafts] = useState(() => draftsOf(values, teamId));
  // Under the board, the list would be drawn again for every stroke.
  const inView = useInView();
  useEffect(() => {
    if (!inView) return;
    const read = (): void => setDrafts(draftsOf(values, teamId));
    read();
    return values.subscribe(read);
  }, [values, teamId, inView]);
  return drafts;
}

/** Drafts are listed even while the saved plays cannot be read. */
export function usePlaybook(teamId: string): { entries: PlaybookEntry[]; read: TeamRead<List<Play>> } {
  const read = useTeamPlays(teamId);
  const drafts = useDrafts(teamId);
  const plays = read.data?.items;
  return { entries: useMemo(() => playbookOf(plays ?? [], drafts), [plays, drafts]), read };
}

export interface OpenPlay extends PlaybookEntry {
  /** What it is without its draft. */
  original?: PlayContent;
}

export function useOpenPlay({ teamId, playId, template }: PlayAddress): TeamRead<OpenPlay> {
  const language = useLanguage();
  const read = useTeamPlays(teamId);
  const [draft] = useDeviceValue<Draft>(draftKey(playId));
  const saved = read.data?.items.find(({ id }) => id === playId);

  const [savedName, savedFrames] = [saved?.name, saved?.frames];
  const original = useMemo((): PlayContent | undefined => {
    if (savedFrames) return { name: savedName ?? '', frames: openOnBoard(savedFrames) };
    const pattern = TEMPLATES.find(({ id }) => id === template);
    if (pattern) return { name: pattern.name[language], frames: framesOfTemplate(pattern) };
    return template ? { name: '', frames: newPlay() } : undefined;
  }, [savedName, savedFrames, template, language]);

  const content = draft ?? original;
  const data = content && { id: playId, teamId, name: content.name, frames: content.frames, saved, draft, original };
  return { data, error: !data && read.data && !read.isFetching ? 'notFound' : read.error, refetch: read.refetch };
}
