import { useMemo, useState } from 'react';

export type SheetName =
  | 'menu'
  | 'task'
  | 'assign'
  | 'member'
  | 'removeMember'
  | 'split'
  | 'addPerson'
  | 'edit'
  | 'leave'
  | 'close'
  | 'delete'
  | 'restart';

/** The subjects outlive `openName`, so that a sheet keeps its content while it slides away. */
export interface SheetState {
  openName: SheetName | null;
  taskIndex: number | null;
  assignIndexes: number[];
  memberId: string | null;
}

/** Stable for the life of the screen, so memoised cells and rows may hold them. */
export interface SheetControls {
  openSheet(name: SheetName): void;
  openTask(index: number): void;
  openAssign(indexes: number[]): void;
  openMember(memberId: string): void;
  closeSheet(): void;
}

const INITIAL_STATE: SheetState = {
  openName: null,
  taskIndex: null,
  assignIndexes: [],
  memberId: null,
};

/** At most one of the room's sheets is open: opening one closes the other. */
export const useRoomSheets = (): [SheetState, SheetControls] => {
  const [state, setState] = useState(INITIAL_STATE);
  const controls = useMemo<SheetControls>(() => {
    const updateState = (changes: Partial<SheetState>): void =>
      setState((previous) => ({ ...previous, ...changes }));
    return {
      openSheet: (openName) => updateState({ openName }),
      openTask: (taskIndex) => updateState({ openName: 'task', taskIndex }),
      openAssign: (assignIndexes) => updateState({ openName: 'assign', assignIndexes }),
      openMember: (memberId) => updateState({ openName: 'member', memberId }),
      closeSheet: () => updateState({ openName: null }),
    };
  }, []);
  return [state, controls];
};
