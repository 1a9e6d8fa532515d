import { useState, type ComponentProps } from 'react';

import { ActionSheet, type SheetAction } from './ActionSheet';
import { IconButton } from './IconButton';

interface OptionsMenuProps extends Pick<ComponentProps<typeof IconButton>, 'label' | 'variant'> {
  title: string;
  actions: SheetAction[];
}

/** An ellipsis button that opens a sheet of `actions`. */
export function OptionsMenu({ title, actions, ...buttonProps }: OptionsMenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton {...buttonProps} icon="ellipsis-horizontal" onPress={() => setIsOpen(true)} />
      <ActionSheet
        isOpen={isOpen}
        title={title}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
