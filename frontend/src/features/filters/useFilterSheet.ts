import { useState } from 'react';

export interface FilterSheetState {
  isVisible: boolean;
  /** Both pages share one sheet, because iOS cannot present two at once. */
  page: 'filters' | 'town';
  openFilters: () => void;
  openTownSearch: () => void;
  /** Returns to the filters if the town search was opened from them, or else closes the sheet. */
  closePage: () => void;
}

type SheetNavigation = Pick<FilterSheetState, 'isVisible' | 'page'> & { isNested: boolean };

const FILTERS_PAGE: SheetNavigation = { isVisible: true, page: 'filters', isNested: false };

export function useFilterSheet(): FilterSheetState {
  const [navigation, setNavigation] = useState({ ...FILTERS_PAGE, isVisible: false });
  const { isVisible, page, isNested } = navigation;
  return {
    isVisible,
    page,
    openFilters: () => setNavigation(FILTERS_PAGE),
    openTownSearch: () => setNavigation({ isVisible: true, page: 'town', isNested: isVisible }),
    closePage: () => setNavigation(isNested ? FILTERS_PAGE : { ...navigation, isVisible: false }),
  };
}
