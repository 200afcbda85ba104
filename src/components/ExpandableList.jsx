import {Children, useState} from 'react';

import {Button} from './Button';

const COLLAPSED_ROW_COUNT = 3;

/** The first few of `children`, so that a long list does not push a main button out of reach. */
export function ExpandableList({children}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = Children.toArray(children);
  if (isExpanded || rows.length <= COLLAPSED_ROW_COUNT) {
    return rows;
  }
  return (
    <>
      {rows.slice(0, COLLAPSED_ROW_COUNT)}
      <Button
        variant="link"
        label={`Show all ${rows.length}`}
        onPress={() => setIsExpanded(true)}
      />
    </>
  );
}
