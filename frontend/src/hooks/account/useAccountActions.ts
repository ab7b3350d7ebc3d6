import type { Tokens } from '@hoops/core/player/account.ts';
import { keepCredentials } from '@/api/credentials';
import { ApiFailure } from '@/api/failure';
import { server } from '@/api/server';
import { localDate } from '@/i18n/format';
import { eraseSignIn } from '@/offline/signedIn';
import { eraseFiles, shareJson } from '@/platform/files';
import { forgetLink } from '@/platform/links';
import { serverNow } from '../useNow';
import { useWorkspace } from '../useWorkspace';

const PATIENT = { timeout: 60_000 };

/** Each throws an `ApiFailure`. */
interface AccountActions {
  changePassword: (change: { password: string; newPassword: string }) => Promise<void>;
  exportData: () => Promise<void>;
  withdrawCardLinks: () => Promise<void>;
  deleteAccount: (confirmation: { password: string }) => Promise<void>;
}

const isKind = (error: unknown, kind: ApiFailure['kind']): boolean =>
  error instanceof ApiFailure && error.kind === kind;

/** When the answer to a deletion is lost, an ended sign-in shows that it went through. */
async function wentThrough(error: unknown): Promise<boolean> {
  if (!isKind(error, 'offline')) return false;
  return server.get('/me').then(
    () => false,
    (next: unknown) => isKind(next, 'signedOut'),
  );
}

export function useAccountActions(): AccountActions {
  const { accountId, sync } = useWorkspace();
  return {
    changePassword: async (change) => {
      await keepCredentials({ accountId, ...(await server.post<Tokens>('/me/password', change)) });
    },
    exportData: async () => {
      await sync();
      const data = await server.get<unknown>('/me/export', undefined, PATIENT);
      await shareJson(data, `basketball-training-coach-${localDate(serverNow())}.json`);
    },
    withdrawCardLinks: () => server.delete('/me/card-links'),
    deleteAccount: async (confirmation) => {
      await server.delete('/me', confirmation, PATIENT).catch(async (error: unknown) => {
        if (!(await wentThrough(error))) throw error;
      });
      await eraseSignIn(accountId);
      forgetLink();
      eraseFiles();
    },
  };
}
