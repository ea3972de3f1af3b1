import { createContext, use, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { textScaleOf } from '../native/textScale';
import { stylesFor } from './themedStyles';
import { PALETTES, size } from './tokens';

/** `textScale` is the user's text size: 2 at 200%. */
function themeFor(isDark: boolean, textScale: number, width: number) {
  const colors = PALETTES[isDark ? 'dark' : 'light'];
  return { colors, isDark, textScale, pageWidth: Math.min(width, size.page), ...stylesFor(colors, textScale) };
}

const ThemeContext = createContext(themeFor(false, 1, size.page));

export function ThemeProvider({ children }: { children: ReactNode }) {
  const isDark = useColorScheme() === 'dark';
  const { width, fontScale } = useWindowDimensions();
  const theme = themeFor(isDark, textScaleOf(fontScale), width);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = () => use(ThemeContext);
