import { ACCOUNT_TOURS } from './accountTours';
import { LIBRARY_TOURS } from './libraryTours';
import { SCAN_TOURS } from './scanTours';

export const TOURS = [...SCAN_TOURS, ...LIBRARY_TOURS, ...ACCOUNT_TOURS];
