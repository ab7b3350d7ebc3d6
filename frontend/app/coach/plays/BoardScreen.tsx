import { pageOf } from '@hoops/core/board/board.ts';
import { needsSaving } from '@hoops/core/board/playbook.ts';
import { useCallback, useState, type ReactElement } from 'react';
import { TacticBoard } from '@/components/board/TacticBoard';
import { PlayMenu, type MenuPage } from '@/components/plays/PlayMenu';
import { PlayPlayer } from '@/components/plays/PlayPlayer';
import { Button, IconButton } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Page } from '@/components/ui/Page';
import { useBoard } from '@/hooks/plays/useBoard';
import { usePlayActions } from '@/hooks/plays/usePlayActions';
import { useOpenPlay, type OpenPlay } from '@/hooks/plays/usePlaybook';
import { boardStrings } from '@/i18n/board';
import { commonStrings } from '@/i18n/common';
import { playStrings } from '@/i18n/plays';
import { useStrings } from '@/i18n/strings';
import type { ScreenProps } from '../../navigation/screenTable';

function stateOf({ saved, draft }: OpenPlay): 'draft' | 'new' | 'shared' | 'saved' {
  if (draft || !saved) return draft ? 'draft' : 'new';
  return saved.sharedAt ? 'shared' : 'saved';
}

function Editor({ play, route, navigation }: ScreenProps<'Board'> & { play: OpenPlay }): ReactElement {
  const t = useStrings(playStrings);
  const common = useStrings(commonStrings);
  const backToBoard = useStrings(boardStrings)('backToBoard');
  const [board, change] = useBoard(play);
  const [menu, setMenu] = useState<MenuPage>();
  const [previewing, setPreviewing] = useState(false);
  const preview = useCallback(() => setPreviewing(true), []);
  const endPreview = (): void => setPreviewing(false);
  const actions = usePlayActions(play.teamId, {
    onMoved: (playId) => navigation.setParams({ playId }),
    onRemoved: () => navigation.goBack(),
  });

  const title = play.name || t('untitled');
  const save = (): void => (play.name ? actions.save(play) : setMenu('save'));
  // The one button is the next thing to do: save, then share.
  const next = needsSaving(play)
    ? { label: common('save'), onPress: save }
    : !play.saved?.sharedAt && { label: common('share'), look: 'success' as const, onPress: () => actions.share(play) };

  return (
    <Page
      wide={!previewing}
      scroll={previewing}
      title={title}
      subtitle={t(`state.${stateOf(play)}`)}
      onBack={previewing ? endPreview : undefined}
      actions={
        <>
          {next && <Button compact busy={actions.busy} {...next} />}
          <IconButton
            look="bare"
            icon="ellipsis-vertical"
            label={t('options', { name: title })}
            onPress={() => setMenu('options')}
          />
        </>
      }
      footer={previewing && <Button look="secondary" icon="create-outline" label={backToBoard} onPress={endPreview} />}
    >
      {previewing ? (
        <PlayPlayer frames={pageOf(board).frames} label={title} />
      ) : (
        <TacticBoard board={board} change={change} onPreview={preview} />
      )}
      {menu && (
        <PlayMenu
          entry={play}
          template={route.params.template}
          actions={actions}
          firstPage={menu}
          onClosed={() => setMenu(undefined)}
        />
      )}
    </Page>
  );
}

export function BoardScreen(props: ScreenProps<'Board'>): ReactElement {
  const t = useStrings(playStrings);
  const read = useOpenPlay(props.route.params);
  if (read.data) return <Editor {...props} play={read.data} />;
  return (
    <Page title={t('drawEyebrow')}>
      <Loaded read={read}>{() => null}</Loaded>
    </Page>
  );
}
