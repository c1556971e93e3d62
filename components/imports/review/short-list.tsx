import { useState, type ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { List } from "@/components/ui/list-row";

const AT_FIRST = 5;
const PER_TAP = 50;

/** The first rows of a long list, and more on request. */
export function ShortList<Item>({
  items,
  of,
  children,
}: {
  items: Item[];
  of: string;
  children: (item: Item) => ReactNode;
}) {
  const [shown, setShown] = useState(AT_FIRST);
  const more = Math.min(PER_TAP, items.length - shown);
  return (
    <List>
      {items.slice(0, shown).map(children)}
      {more > 0 && (
        <Button
          label={`Show ${more} more`}
          aria-label={`Show ${more} more ${of}`}
          variant="link"
          onPress={() => setShown(shown + more)}
        />
      )}
    </List>
  );
}
