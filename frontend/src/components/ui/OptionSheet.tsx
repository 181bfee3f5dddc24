import type { ReactElement } from 'react';

import { OptionList, type OptionListProps } from './OptionList';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  visible: boolean;
  /** Also called after a selection. */
  onClose: () => void;
}

export function OptionSheet<Value>({
  visible,
  onSelect,
  onClose,
  ...listProps
}: OptionSheetProps<Value>): ReactElement {
  function selectValue(value: Value): void {
    onClose();
    onSelect(value);
  }

  return (
    <Sheet visible={visible} title={listProps.title} onClose={onClose}>
      <OptionList {...listProps} onSelect={selectValue} />
    </Sheet>
  );
}
