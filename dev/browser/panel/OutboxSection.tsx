import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { requestDevRoute } from '../dev-api';

const POLL_INTERVAL_MS = 2000;
const VISIBLE_ITEM_COUNT = 5;

interface OutboxSectionProps<T> {
  title: string;
  /** A dev control route that lists what a fake has sent, oldest first. */
  path: string;
  /** Says how to make the first item appear. */
  emptyHint: string;
  formatItem: (item: T) => ReactNode;
  children?: ReactNode;
}

export function OutboxSection<T>({ title, path, emptyHint, formatItem, children }: OutboxSectionProps<T>): ReactNode {
  const { data: items = [] } = useQuery({
    queryKey: [path],
    queryFn: () => requestDevRoute<T[]>('GET', path),
    refetchInterval: POLL_INTERVAL_MS,
  });
  return (
    <section>
      <h2>{title}</h2>
      {items.length === 0 ? (
        <p>None sent yet. {emptyHint}</p>
      ) : (
        <ul>
          {items
            .map((item, index) => <li key={index}>{formatItem(item)}</li>)
            .slice(-VISIBLE_ITEM_COUNT)
            .reverse()}
        </ul>
      )}
      {children}
    </section>
  );
}
