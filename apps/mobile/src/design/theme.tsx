import { createContext, use, useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { textScaleOf } from '../native/textScale';
import { PALETTES, size, type Colors } from './tokens';

interface Theme {
  colors: Colors;
  isDark: boolean;
  /** The user's text size: 2 at 200%. */
  textScale: number;
  pageWidth: number;
}

const ThemeContext = createContext<Theme>({
  colors: PALETTES.light,
  isDark: false,
  textScale: 1,
  pageWidth: size.page,
});

export function ThemeProvider({ children }: { children: ReactNode }) {
  const isDark = useColorScheme() === 'dark';
  const { width, fontScale } = useWindowDimensions();
  const theme = useMemo(
    () => ({
      colors: PALETTES[isDark ? 'dark' : 'light'],
      isDark,
      textScale: textScaleOf(fontScale),
      pageWidth: Math.min(width, size.page),
    }),
    [isDark, fontScale, width],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = () => use(ThemeContext);
