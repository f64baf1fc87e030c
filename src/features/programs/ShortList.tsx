import type { ReactElement } from 'react';
import { usePaged } from '@/ui/paged';

const FIRST_SHOWN = 5;

export function ShortList<Item>({
  items,
  children,
}: {
  items: readonly Item[];
  children(item: Item, index: number): ReactElement;
}): ReactElement {
  const { shown, more } = usePaged(items, FIRST_SHOWN);
  return (
    <>
      {shown.map(children)}
      {more}
    </>
  );
}
