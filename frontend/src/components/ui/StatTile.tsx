import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Accent } from '@/theme/palette';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

interface StatTileProps {
  figure: string;
  label: string;
  caption?: string;
  icon?: IconName;
  accent?: Accent;
}

/** Goes in an `EvenRow`. */
export function StatTile({ figure, label, caption, icon, accent = 'blue' }: StatTileProps): ReactElement {
  return (
    <Card accessible role="group" aria-label={[label, figure, caption].filter(Boolean).join(', ')} style={styles.tile}>
      {icon && <Icon name={icon} tone={`${accent}Text`} />}
      <Txt kind="figure">{figure}</Txt>
      <Txt kind="label" centered>
        {label}
      </Txt>
      {!!caption && (
        <Txt kind="caption" centered>
          {caption}
        </Txt>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, alignItems: 'center', gap: 3, paddingHorizontal: 8 } });
