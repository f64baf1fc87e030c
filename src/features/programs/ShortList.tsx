import { useState, type ReactElement } from 'react';
import { Button } from '@/ui/Button';

const FIRST_SHOWN = 5;
const MORE = 25;

/** The first few of a list that grows for years, and a button for the next. */
export function ShortList<Item>({
  items,
  children,
}: {
  items: readonly Item[];
  children(item: Item, index: number): ReactElement;
}): ReactElement {
  const [shown, setShown] = useState(FIRST_SHOWN);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button label="Show earlier" variant="plain" onPress={() => setShown(shown + MORE)} />
      )}
    </>
  );
}
