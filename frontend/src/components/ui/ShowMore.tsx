import { useState, type ReactElement, type ReactNode } from 'react';
import { listStrings } from '@/i18n/lists';
import { useStrings } from '@/i18n/strings';
import { Button } from './Button';

interface ShowMoreProps<Item> {
  items: readonly Item[];
  step: number;
  children: (item: Item) => ReactNode;
}

/** A long list inside a page that scrolls: `step` rows at first, and as many again at each tap. */
export function ShowMore<Item>({ items, step, children }: ShowMoreProps<Item>): ReactElement {
  const t = useStrings(listStrings);
  const [shown, setShown] = useState(step);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {items.length > shown && <Button compact look="link" label={t('more')} onPress={() => setShown(shown + step)} />}
    </>
  );
}
