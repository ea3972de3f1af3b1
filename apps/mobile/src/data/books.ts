import type { Books } from '@mill/core';
import { createContext, use } from 'react';

export const BooksContext = createContext<Books | null>(null);

/** For screens behind the PIN. */
export const useBooks = () => use(BooksContext)!;
