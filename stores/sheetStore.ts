import { create } from 'zustand';

/** One function for each open sheet, which closes it. */
export const useSheetStore = create<{ closeCallbacks: (() => void)[] }>(() => ({
  closeCallbacks: [],
}));

/** Returns the function that removes the registration. */
export const registerOpenSheet = (close: () => void): (() => void) => {
  useSheetStore.setState(({ closeCallbacks }) => ({ closeCallbacks: [...closeCallbacks, close] }));
  return () =>
    useSheetStore.setState(({ closeCallbacks }) => ({
      closeCallbacks: closeCallbacks.filter((callback) => callback !== close),
    }));
};

export const closeAllSheets = (): void =>
  useSheetStore.getState().closeCallbacks.forEach((close) => close());
