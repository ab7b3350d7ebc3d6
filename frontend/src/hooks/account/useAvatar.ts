import type { Account } from '@hoops/core/player/account.ts';
import { server } from '@/api/server';
import { accountChanges } from '@/offline/accountRecords';
import { pickAvatar } from '@/platform/pickAvatar';
import { useWorkspace } from '../useWorkspace';
import { useKeptUpload, type KeptUpload } from './useKeptUpload';

export function useAvatar(): { upload: KeptUpload; pick: () => void } {
  const { records, sync } = useWorkspace();
  const upload = useKeptUpload('avatar', async (avatarUrl) => {
    // A removal that is still waiting must not follow the new picture.
    await sync();
    await records.receive(accountChanges(records, await server.patch<Account>('/me', { avatarUrl })));
  });
  return { upload, pick: () => upload.start(pickAvatar) };
}
