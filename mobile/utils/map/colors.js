import { colors } from '../theme';

export const mapColors = {
  ground: '#f1eff4',
  grid: '#e8e5ee',
  edge: '#d9d4e3',
  sea: '#d5e0ee',
  position: '#1976d2',
};
export const seriesColors = [colors.brand, colors.amber, '#1976d2', colors.offline, colors.red];
