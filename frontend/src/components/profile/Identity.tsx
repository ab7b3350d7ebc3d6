import type { ReactElement } from 'react';
import { usePlayer } from '@/hooks/useAccount';
import { useStrings } from '@/i18n/strings';
import { termStrings } from '@/i18n/terms';
import { Avatar } from '../ui/Avatar';
import { Column, Row } from '../ui/Stack';
import { Txt } from '../ui/Txt';

export function Identity(): ReactElement {
  const term = useStrings(termStrings);
  const { displayName, handle, position, level, avatarUrl } = usePlayer();
  return (
    <Row gap={16}>
      <Avatar name={displayName} url={avatarUrl} size={72} />
      <Column grow gap={2}>
        <Txt kind="sheetTitle">{displayName}</Txt>
        <Txt tone="muted">@{handle}</Txt>
        <Txt kind="label">{`${term(`position.${position}`)} · ${term(`level.${level}`)}`}</Txt>
      </Column>
    </Row>
  );
}
