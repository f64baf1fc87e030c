import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

const FIRST_PAGE = 3;
const PAGE = 25;

interface PagedCardProps<Item> {
  title: string;
  items: readonly Item[];
  describe(item: Item): { heading: string; detail: string };
  children?: ReactNode;
}

/** A list that may be very long, a few items at a time. With no items there is no card. */
export function PagedCard<Item>({
  title,
  items,
  describe,
  children,
}: PagedCardProps<Item>): ReactElement | null {
  const [shown, setShown] = useState(FIRST_PAGE);
  if (items.length === 0) return null;
  return (
    <Card title={title}>
      {children}
      {items
        .slice(0, shown)
        .map(describe)
        .map(({ heading, detail }, index) => (
          <Stack key={index} gap="tight">
            <Text variant="row">{heading}</Text>
            <Text variant="secondary">{detail}</Text>
          </Stack>
        ))}
      {items.length > shown && (
        <Button
          label="Show more"
          spokenLabel={`Show more: ${title}`}
          variant="neutral"
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </Card>
  );
}
