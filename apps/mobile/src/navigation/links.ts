import type { Books } from '@mill/core';
import { CommonActions } from '@react-navigation/native';
import { createContext, use } from 'react';
import { useBooks } from '../data/books';
import type { Presses } from '../native/elementProps';
import { useNavigator, type Routes } from './routes';

type ReadAheadFor = (name: keyof Routes, books: Books, params: unknown) => void;

/** Comes from the shell, which alone knows every feature's screens. */
export const ReadAheadContext = createContext<ReadAheadFor>(() => undefined);

/** A link opens a screen. What that screen shows is read while the finger is still down, if it has a `readAhead`. */
export function useLinkTo() {
  const navigator = useNavigator();
  const books = useBooks();
  const readAheadFor = use(ReadAheadContext);
  return <Name extends keyof Routes>(name: Name, params: Routes[Name]): Presses => ({
    onPressIn: () => readAheadFor(name, books, params),
    onPress: () => navigator.dispatch(CommonActions.navigate(name, params)),
  });
}
