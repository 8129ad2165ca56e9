import type {GameId} from '../services/generatedApi';

const fixedColors = {
  transparent: 'transparent',
  heroStart: '#0D0D1A',
  heroEnd: '#1A1A2E',
  binder: '#08080E',
  pocket: 'rgba(255, 255, 255, 0.05)',
  heroGlow: '#24408E',
  onHero: '#FFFFFF',
  pro: '#F5C542',
  proGlow: '#66531A',
  onPro: '#1A1A2E',
  onAvatar: '#FFFFFF',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

export const lightColors = {
  ...fixedColors,
  page: '#F5F5F5',
  surface: '#FFFFFF',
  input: '#ECEFF1',
  text: '#333333',
  secondary: '#666666',
  border: '#E0E0E0',
  outline: '#8A8F94',
  skeleton: '#E3E6E8',
  accent: '#1565C0',
  onAccent: '#FFFFFF',
  success: '#2E7D32',
  warning: '#B45309',
  error: '#C62828',
  star: '#C98A00',
  neutralTint: '#E8E8E8',
  accentTint: '#DEEAF7',
  successTint: '#DDEDDE',
  warningTint: '#F8E6D6',
  errorTint: '#F9E0E0',
  onSuccessTint: '#256B29',
  onWarningTint: '#9C4607',
  onErrorTint: '#B22222',
  mapLand: '#EEF0EA',
  mapPark: '#CFE6C8',
  mapWater: '#B5D7F2',
  mapRoad: '#FFFFFF',
  mapHighway: '#F8E2A8',
  mapCircle: 'rgba(21, 101, 192, 0.1)',
  toast: '#26262E',
  onToast: '#FFFFFF',
  toastAction: '#90CAF9',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  page: '#121212',
  surface: '#1E1E1E',
  input: '#263238',
  text: '#F5F5F5',
  secondary: '#BBBBBB',
  border: '#333333',
  outline: '#7C8287',
  skeleton: '#2C2F31',
  accent: '#2196F3',
  onAccent: '#121212',
  success: '#4CAF50',
  warning: '#FF9800',
  error: '#EF5350',
  star: '#F5C542',
  neutralTint: '#2A2A2A',
  accentTint: '#13263A',
  successTint: '#1A2D1C',
  warningTint: '#34260F',
  errorTint: '#3A1E1E',
  onSuccessTint: '#66BB6A',
  onWarningTint: '#FFA726',
  onErrorTint: '#F27573',
  mapLand: '#2B343D',
  mapPark: '#2A4438',
  mapWater: '#1B3A57',
  mapRoad: '#3C4752',
  mapHighway: '#5A5D56',
  mapCircle: 'rgba(33, 150, 243, 0.12)',
  toast: '#37474F',
  onToast: '#FFFFFF',
  toastAction: '#90CAF9',
};

/** For content on the hero gradient, in both colour schemes. */
export const heroColors: Colors = {
  ...darkColors,
  text: '#FFFFFF',
  secondary: '#BDBDC9',
  input: 'rgba(255, 255, 255, 0.1)',
  skeleton: 'rgba(255, 255, 255, 0.14)',
  neutralTint: 'rgba(255, 255, 255, 0.12)',
  border: 'rgba(255, 255, 255, 0.16)',
};

export const gameColors: Record<GameId, {light: string; dark: string}> = {
  magic: {light: '#F08A3C', dark: '#5B1A12'},
  pokemon: {light: '#F7C531', dark: '#B3301B'},
  yugioh: {light: '#B07CF0', dark: '#25124F'},
  lorcana: {light: '#37CDB5', dark: '#0B2F5C'},
  onepiece: {light: '#FF6B78', dark: '#4A0C2B'},
};

export const avatarColors = [
  '#1565C0',
  '#7B3FB8',
  '#B45309',
  '#0B7A6B',
  '#C62828',
  '#AD1A72',
  '#3F51B5',
] as const;

export const cardFaceColors = {
  frame: '#0F0D18',
  highlight: '#FFFFFF',
  foilCool: '#78DCFF',
  foilWarm: '#FFA0F0',
};
