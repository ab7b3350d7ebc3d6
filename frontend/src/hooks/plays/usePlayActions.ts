import { needsSaving, type PlaybookEntry } from '@hoops/core/board/playbook.ts';
import { LIMITS } from '@hoops/core/limits/limits.ts';
import { NAME_MAX } from '@hoops/core/player/credentials.ts';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { ApiFailure, isRefusal } from '@/api/failure';
import { requireConnection } from '@/api/server';
import { ask, toast } from '@/context/overlays';
import { playStrings } from '@/i18n/plays';
import { useStrings } from '@/i18n/strings';
import { haptic } from '@/platform/haptics';
import { newId } from '@/platform/ids';
import { useTeam } from '../teams/useTeams';
import { useErrorText } from '../useErrorText';
import { useWorkspace } from '../useWorkspace';
import { deletePlay, discardDraft, draftOf, setPlayShared, uploadPlay, writeDraft } from './playRequests';

type Action = (entry: PlaybookEntry) => void;

export interface PlayActions extends Record<'save' | 'share' | 'unshare' | 'duplicate' | 'revert' | 'remove', Action> {
  /** Keeps a name without saving the play. */
  keepName: Action;
  busy: boolean;
}

interface Listeners {
  /** The coach's work has gone into a copy, under this id. */
  onMoved?: (playId: string) => void;
  onRemoved?: () => void;
}

/** What a coach does with a play, with the questions and messages that go with it. Nothing here loses a drawing. */
export function usePlayActions(teamId: string, { onMoved, onRemoved }: Listeners = {}): PlayActions {
  const t = useStrings(playStrings);
  const errorText = useErrorText(playStrings);
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const isPro = useTeam(teamId).data?.isPro;

  const { mutate, isPending } = useMutation({
    mutationFn: (work: () => Promise<unknown>) => work(),
    onError: (error) => toast(errorText(error), 'problem'),
  });
  const action =
    (work: (entry: PlaybookEntry) => Promise<unknown>): Action =>
    (entry) =>
      mutate(() => work(entry));

  function copyOf({ name, frames }: PlaybookEntry): PlaybookEntry {
    const room = NAME_MAX - t('copyName', { name: '' }).length;
    // Cutting through an emoji would leave half of it, which the server refuses.
    const stem = (name || t('untitled')).slice(0, room).replace(/[\uD800-\uDBFF]$/, '');
    return { id: newId(), teamId, frames, name: t('copyName', { name: stem }) };
  }

  async function explainLimit(): Promise<void> {
    const limits = { free: LIMITS.free.playsPerTeam, pro: LIMITS.pro.playsPerTeam };
    if (isPro) return toast(t('limitPro', limits), 'problem');
    const question = { title: t('limitTitle'), message: t('limitFree', limits), cancelLabel: t('keepDraft') };
    if (await ask({ ...question, confirmLabel: t('seePro') })) navigation.navigate('Paywall', { teamId });
  }

  async function offerCopy(entry: PlaybookEntry): Promise<PlaybookEntry | undefined> {
    const question = { title: t('conflictTitle'), message: t('conflict'), cancelLabel: t('keepDraft') };
    if (!(await ask({ ...question, confirmLabel: t('saveCopy') }))) return undefined;
    // The coach may have gone on drawing while the save was under way.
    const copy = copyOf(draftOf(workspace, entry.id) ?? entry);
    writeDraft(workspace, copy);
    onMoved?.(copy.id);
    discardDraft(workspace, entry);
    return store(copy);
  }

  /** Gives the play that was saved, which after a conflict is the copy. */
  async function store(entry: PlaybookEntry): Promise<PlaybookEntry | undefined> {
    try {
      await uploadPlay(workspace, entry);
      haptic('success');
      return entry;
    } catch (error) {
      if (isRefusal(error, 409)) return offerCopy(entry);
      if (!isRefusal(error))
        toast(t(error instanceof ApiFailure && error.kind === 'offline' ? 'waitsOffline' : 'waitsForServer'));
      else if (error.code === 'playLimit') await explainLimit();
      else toast(`${errorText(error)} ${t('draftIsKept')}`, 'problem');
      return undefined;
    }
  }

  const confirm = (what: 'revert' | 'remove', { name }: PlaybookEntry): Promise<boolean> =>
    ask({
      title: t(`${what}Title`, { name: name || t('untitled') }),
      message: t(`${what}Warning`),
      confirmLabel: t(what),
      destructive: true,
    });

  return {
    busy: isPending,
    keepName: (entry) => void writeDraft(workspace, entry),
    save: action(store),
    duplicate: action(async (entry) => {
      const copy = await store(copyOf(entry));
      if (copy) toast(t('duplicated', { name: copy.name }), 'success');
    }),
    share: action(async (entry) => {
      // Saving alone would wait for a connection, and the coach would take the play for shared.
      await requireConnection();
      const saved = needsSaving(entry) ? await store(entry) : entry;
      if (!saved) return;
      await setPlayShared(workspace, saved, true);
      toast(t('nowShared'), 'success');
    }),
    unshare: action(async (entry) => {
      await setPlayShared(workspace, entry, false);
      toast(t('nowPrivate'));
    }),
    revert: action(async (entry) => (await confirm('revert', entry)) && discardDraft(workspace, entry)),
    remove: action(async (entry) => {
      if (!(await confirm('remove', entry))) return;
      await deletePlay(workspace, entry);
      onRemoved?.();
    }),
  };
}
