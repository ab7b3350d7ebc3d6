import { useNavigation } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';
import { whenIdle } from '@/platform/idle';

/** As `useIsFocused`, but a screen that is left does not render again until the next one has been drawn. */
export function useInView(): boolean {
  const navigation = useNavigation();
  const [inView, setInView] = useState(() => navigation.isFocused());
  useEffect(() => {
    const follow = (): void => setInView(navigation.isFocused());
    follow();
    const subscriptions = [
      navigation.addListener('focus', follow),
      navigation.addListener('blur', () => void whenIdle().then(() => startTransition(follow))),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [navigation]);
  return inView;
}
