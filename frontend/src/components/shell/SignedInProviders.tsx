import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { AccountContext, WorkspaceContext } from '@/context/WorkspaceContext';
import { useLiveAccount, type Workspace } from '@/hooks/useLiveAccount';

export function SignedInProviders({
  workspace,
  children,
}: {
  workspace: Workspace;
  children: ReactNode;
}): ReactElement {
  return (
    <WorkspaceContext value={workspace}>
      <AccountContext value={useLiveAccount(workspace)}>
        <QueryClientProvider client={workspace.queries}>{children}</QueryClientProvider>
      </AccountContext>
    </WorkspaceContext>
  );
}
