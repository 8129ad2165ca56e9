import {useWindowDimensions} from 'react-native';
import {useTheme} from './useTheme';

export function useIsShortScreen(): boolean {
  const {sizes} = useTheme();
  return useWindowDimensions().height < sizes.compactHeight;
}
