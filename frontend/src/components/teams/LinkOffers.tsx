import { likelyLinks } from '@hoops/core/teams/roster.ts';
import type { CoachedTeam } from '@hoops/core/teams/team.ts';
import type { ReactElement } from 'react';
import { useLinking } from '@/hooks/teams/useLinking';
import { useStrings } from '@/i18n/strings';
import { teamStrings } from '@/i18n/teams';
import { Notice } from '../ui/Notice';

/** Players who seem to be on the roster twice: typed in by a coach, and joined with the code. */
export function LinkOffers({ team }: { team: CoachedTeam }): ReactElement {
  const t = useStrings(teamStrings);
  const { link } = useLinking(team.id);
  return (
    <>
      {likelyLinks(team.roster).map(({ typed, joined }) => (
        <Notice
          key={typed.id}
          icon="link"
          message={t('listedTwice', { name: typed.name, handle: joined.handle ?? '' })}
          onPress={() => link(typed, joined)}
        />
      ))}
    </>
  );
}
