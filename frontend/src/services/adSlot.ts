import type { ComponentType } from 'react';

/** Deliberately free of the user's position, search and identity. */
export interface AdSlotProps {
  /** Zero-based index of the slot in its list, so that consecutive banners can differ. */
  slotIndex: number;
}

/** A banner between the cards of a list. It must label itself as an ad. */
export type AdSlot = ComponentType<AdSlotProps>;
