import { useState } from 'react';
import { Button, Rows } from '../kit';

const FIRST = 5;
const MORE = 25;

/** The first few of `items` as rows, and a button for more. */
export function FoldedRows({ items, moreLabel, renderRow }) {
  const [shown, setShown] = useState(FIRST);
  return (
    <>
      <Rows>{items.slice(0, shown).map(renderRow)}</Rows>
      {items.length > shown && (
        <Button variant="plain" label={moreLabel} onPress={() => setShown(shown + MORE)} />
      )}
    </>
  );
}
