import { memo, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import type { Playback } from '@/hooks/court/usePlayback';
import { courtStrings } from '@/i18n/court';
import { useFormat } from '@/i18n/format';
import { useStrings } from '@/i18n/strings';
import { TOUCH } from '@/theme/layout';
import { themedStyles } from '@/theme/usePalette';

type ButtonsProps = Pick<Playback, 'playing' | 'actions'>;

function PlayButton({ playing, actions, size }: ButtonsProps & { size?: number }): ReactElement {
  const t = useStrings(courtStrings);
  return (
    <IconButton
      round
      size={size}
      look={size ? 'primary' : 'tinted'}
      icon={playing ? 'pause' : 'play'}
      label={t(playing ? 'pause' : 'play')}
      onPress={actions.togglePlay}
    />
  );
}

export const PlaybackControls = memo(function PlaybackControls({
  playing,
  speed,
  loops,
  actions,
}: ButtonsProps & Pick<Playback, 'speed' | 'loops'>) {
  const t = useStrings(courtStrings);
  const styles = useStyles();
  const times = `${useFormat().number(speed)}×`;
  return (
    <Row spread gap={4}>
      <IconButton
        round
        role="switch"
        aria-checked={loops}
        look={loops ? 'tinted' : 'bare'}
        icon="repeat"
        label={t('loop')}
        onPress={actions.toggleLoop}
      />
      <Row gap={8}>
        <IconButton round icon="play-skip-back" label={t('stepBack')} onPress={actions.stepBack} />
        <PlayButton playing={playing} actions={actions} size={56} />
        <IconButton round icon="play-skip-forward" label={t('stepForward')} onPress={actions.stepForward} />
      </Row>
      <Tap label={t('speed', { times })} onPress={actions.nextSpeed} style={styles.speed}>
        <Txt kind="strong" maxFontSizeMultiplier={1.2}>
          {times}
        </Txt>
      </Tap>
    </Row>
  );
});

/** Beside the caption, where a screen has other things to show. */
export const CompactControls = memo(function CompactControls({ playing, actions }: ButtonsProps) {
  const t = useStrings(courtStrings);
  return (
    <Row gap={6}>
      <PlayButton playing={playing} actions={actions} />
      <IconButton round icon="play-skip-forward" label={t('stepForward')} onPress={actions.stepForward} />
    </Row>
  );
});

const useStyles = themedStyles((colors) => ({
  speed: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH / 2,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
