import type { Account } from '@hoops/core/player/account.ts';
import { createContext } from 'react';
import type { Workspace } from '@/offline/workspace';

export const WorkspaceContext = createContext<Workspace | null>(null);
export const AccountContext = createContext<Account | null>(null);
