import {createContext, type RefObject} from 'react';
import type {View} from 'react-native';

export type OverlayRegistry = {
  /** Records the pressed control, which regains the focus when the overlay it opens closes. */
  setTrigger: (trigger: RefObject<View | null>) => void;
  /** Returns a function that removes the overlay again. */
  registerOverlay: (id: string) => () => void;
};

export const OverlayRegistryContext = createContext<OverlayRegistry | null>(null);

/** The id of the topmost open overlay. Screen readers reach nothing below it. */
export const TopOverlayContext = createContext<string | undefined>(undefined);

export const IsInsideSheetContext = createContext(false);
