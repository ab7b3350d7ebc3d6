import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { toast } from '@/context/overlays';
import { useErrorText } from '@/hooks/useErrorText';
import { usePalette } from '@/theme/usePalette';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface RequestRowProps {
  icon: IconName;
  title: string;
  caption: string;
  request: () => Promise<void>;
}

/** A row that acts at once. It spins meanwhile, and a failure is a toast. */
export function RequestRow({ request, ...row }: RequestRowProps): ReactElement {
  const errorText = useErrorText();
  const colors = usePalette();
  const { mutate, isPending } = useMutation({
    mutationFn: request,
    onError: (error) => toast(errorText(error), 'problem'),
  });
  return (
    <ListRow
      {...row}
      trailing={isPending && <ActivityIndicator aria-hidden color={colors.blue} />}
      onPress={() => !isPending && mutate()}
    />
  );
}
