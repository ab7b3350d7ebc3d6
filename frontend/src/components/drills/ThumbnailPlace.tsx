import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { themedStyles } from '@/theme/usePalette';

export const THUMBNAIL = { width: 76, height: 62 };

/** Holds a thumbnail's place until its code and the catalogue have loaded. */
export function ThumbnailPlace(): ReactElement {
  return (
    <View style={useStyles().place}>
      <Icon name="basketball-outline" tone="muted" />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  place: {
    ...THUMBNAIL,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    backgroundColor: colors.fill,
  },
}));
