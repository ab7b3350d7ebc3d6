import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER } from '@/theme/layout';
import { SpaceSwitch } from '../shell/SpaceSwitch';
import { SyncStatus } from '../shell/SyncStatus';
import { Frame, type FrameProps } from './Page';
import { Column, Row } from './Stack';
import { Txt } from './Txt';

interface TabPageProps extends FrameProps {
  /** The small capital line over the title. */
  eyebrow?: string;
  title: string;
  /** Icon buttons, left of the player and coach switch. Two fit a small phone. */
  actions?: ReactNode;
}

/** A tab's screen, with the space switch and the sync status in its header. */
export function TabPage({ eyebrow, title, actions, ...frame }: TabPageProps): ReactElement {
  const header = (
    <Column gap={8} style={styles.header}>
      <Row gap={8}>
        <Column grow gap={0}>
          {!!eyebrow && (
            <Txt kind="label" numberOfLines={2}>
              {eyebrow}
            </Txt>
          )}
          <Txt kind="title" role="heading" numberOfLines={1} adjustsFontSizeToFit minimumFontScale={0.7}>
            {title}
          </Txt>
        </Column>
        {actions}
        <SpaceSwitch />
      </Row>
      <SyncStatus />
    </Column>
  );
  return <Frame header={header} aboveTabBar {...frame} />;
}

const styles = StyleSheet.create({ header: { paddingHorizontal: GUTTER, paddingTop: 14, paddingBottom: 8 } });
