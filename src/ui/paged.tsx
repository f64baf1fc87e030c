import { useState, type ReactElement } from 'react';
import { Button } from './Button';

const PAGE = 30;

/** The first few of a list that grows for years and, while any are left, a button for the next. */
export function usePaged<Item>(
  items: readonly Item[],
  atFirst = PAGE,
): { shown: Item[]; more: ReactElement | null } {
  const [count, setCount] = useState(atFirst);
  return {
    shown: items.slice(0, count),
    more:
      items.length > count ? (
        <Button label="Show more" variant="plain" onPress={() => setCount(count + PAGE)} />
      ) : null,
  };
}
