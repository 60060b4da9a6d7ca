import type { IconName } from '@/constants/icons';
import { closeSheet } from '@/stores/sheetStore';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  /** Called after the sheet closes. */
  onPress: () => unknown;
}

/** `false` items are left out, so that a caller can write `condition && item`. */
export function MenuSheet({
  title,
  subtitle,
  items,
}: {
  title: string;
  subtitle?: string;
  items: (MenuItem | false)[];
}) {
  function selectItem(item: MenuItem): void {
    closeSheet();
    item.onPress();
  }
  return (
    <Sheet title={title} subtitle={subtitle}>
      <ListGroup>
        {items.map(
          (item) =>
            item && (
              <ListRow
                key={item.label}
                title={item.label}
                subtitle={item.description}
                icon={item.icon}
                tone={item.isDestructive ? 'danger' : undefined}
                trailing={null}
                onPress={() => selectItem(item)}
              />
            ),
        )}
      </ListGroup>
    </Sheet>
  );
}
