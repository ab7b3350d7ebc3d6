import { initialsOf } from '@hoops/core/player/initials.ts';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { SERVER_URL } from '@/platform/serverUrl';
import { usePalette } from '@/theme/usePalette';
import { Txt } from './Txt';

interface AvatarProps {
  name: string;
  url?: string | null;
  size?: number;
  /** The roster's rounded square. */
  tile?: boolean;
}

/** The initials lie under the picture, and show while it loads or offline. */
export function Avatar({ name, url, size = 44, tile }: AvatarProps): ReactElement {
  const shape = {
    width: size,
    height: size,
    borderRadius: size / (tile ? 3 : 2),
    backgroundColor: usePalette().blueTint,
  };
  return (
    <View aria-hidden style={[styles.avatar, shape]}>
      <Txt
        kind="heading"
        tone="blueText"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {initialsOf(name)}
      </Txt>
      {!!url && <Image source={{ uri: `${SERVER_URL}${url}` }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' } });
