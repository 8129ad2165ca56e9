import type {ReactNode} from 'react';
import {ThemeContext} from '../../context/ThemeContext';
import {heroTheme} from '../../theme/theme';

interface HeroThemeProps {
  children: ReactNode;
}

/** Gives `children` light-on-dark colours. Render sheets and dialogs outside it. */
function HeroTheme({children}: HeroThemeProps) {
  return <ThemeContext value={heroTheme}>{children}</ThemeContext>;
}

export default HeroTheme;
