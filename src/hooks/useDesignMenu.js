import { useCallback, useState } from 'react';

import { useMenu } from './useMenu';

/** The rename and delete menu of a design. `dialog` is `{ type: 'rename' | 'delete', entry }` or null. */
export function useDesignMenu() {
  const showMenu = useMenu();
  const [dialog, setDialog] = useState(null);

  const showDesignMenu = useCallback(
    (entry, extraItems = []) =>
      showMenu({
        title: entry.design.name,
        items: [
          ...extraItems,
          { label: 'Rename', onPress: () => setDialog({ type: 'rename', entry }) },
          { label: 'Delete', isDestructive: true, onPress: () => setDialog({ type: 'delete', entry }) },
        ],
      }),
    [showMenu],
  );

  return {
    dialog,
    showDesignMenu,
    confirmDelete: (entry) => setDialog({ type: 'delete', entry }),
    closeDialog: () => setDialog(null),
  };
}
