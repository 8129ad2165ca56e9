export const chartStyle = {
  height: 120,
  dotRadius: 5,
  areaTopOpacity: 0.28,
  areaBottomOpacity: 0.02,
};

/** Gold, silver and bronze. Text on them takes `colors.onPro`. */
export const medalColors = ['#F5C542', '#C9CED6', '#E0A070'];
