import type { MarkerRole } from '@hoops/core/court/diagram.ts';
import { GLYPH_REACH } from '@hoops/core/court/glyphs.ts';
import { valueAt, type Sprite } from '@hoops/core/court/sprites.ts';
import type { CourtView } from '@hoops/core/court/view.ts';
import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Tap } from '@/components/ui/Tap';
import { courtStrings } from '@/i18n/court';
import { useStrings } from '@/i18n/strings';
import { TOUCH } from '@/theme/layout';
import { themedStyles } from '@/theme/usePalette';
import { MarkerGlyph } from './MarkerGlyph';

const DIMMED = 0.38;
const RING = 1.55;

interface MovingSpriteProps {
  sprite: Sprite;
  view: CourtView;
  pixelsPerMetre: number;
  time: SharedValue<number>;
  emphasis?: 'followed' | 'dimmed';
  onFollow?: (role: MarkerRole) => void;
}

/** Moved by transforms alone, so React does not render while it plays. */
export const MovingSprite = memo(function MovingSprite({
  sprite,
  view,
  pixelsPerMetre,
  time,
  emphasis,
  onFollow,
}: MovingSpriteProps) {
  const t = useStrings(courtStrings);
  const styles = useStyles();
  const { x, y, scale, angle, opacity, look, role } = sprite;
  const radius = sprite.radius * pixelsPerMetre;
  const size = Math.max(onFollow ? TOUCH : 0, 2 * GLYPH_REACH * radius);
  const strength = emphasis === 'dimmed' ? DIMMED : 1;

  const pose = useAnimatedStyle(() => {
    const now = time.get();
    return {
      opacity: valueAt(opacity, now) * strength,
      transform: [
        { translateX: valueAt(x, now) * pixelsPerMetre },
        { translateY: valueAt(y, now) * pixelsPerMetre },
        { rotate: `${valueAt(angle, now)}deg` },
        // Android cannot invert a scale of 0 when it looks for a touch's target.
        { scale: Math.max(0.001, valueAt(scale, now)) },
      ],
    };
  });

  const box = { width: size, height: size };
  const origin = { left: -view.x * pixelsPerMetre - size / 2, top: -view.y * pixelsPerMetre - size / 2 };
  const glyph = <MarkerGlyph look={look} marker={role} radius={radius} />;
  return (
    <Animated.View testID={`marker-${sprite.id}`} style={[styles.sprite, box, origin, !onFollow && styles.inert, pose]}>
      {emphasis === 'followed' && (
        <View style={[styles.ring, { width: 2 * RING * radius, height: 2 * RING * radius }]} />
      )}
      {onFollow ? (
        <Tap
          role="checkbox"
          aria-checked={emphasis === 'followed'}
          label={t('follow', { role: role.replace('O', '') })}
          onPress={() => onFollow(role)}
          style={styles.target}
        >
          {glyph}
        </Tap>
      ) : (
        glyph
      )}
    </Animated.View>
  );
});

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = themedStyles((colors) => ({
  sprite: { ...centred, position: 'absolute' },
  inert: { pointerEvents: 'none' },
  target: centred,
  ring: { position: 'absolute', borderRadius: 999, borderWidth: 3, borderColor: colors.amber },
}));
