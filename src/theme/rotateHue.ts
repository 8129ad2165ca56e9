/** Converts `#RRGGBB` to an `hsl()` colour whose hue is rotated by `degrees`. */
export function rotateHue(hexColor: string, degrees: number): string {
  const readChannel = (start: number) =>
    parseInt(hexColor.slice(start, start + 2), 16) / 255;
  const [red, green, blue] = [readChannel(1), readChannel(3), readChannel(5)];
  const max = Math.max(red, green, blue);
  const min = Math.min(red, green, blue);
  const lightness = (max + min) / 2;
  const saturation =
    max === min ? 0 : (max - min) / (1 - Math.abs(2 * lightness - 1));
  const hue =
    (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) /
    Math.PI;

  return `hsl(${Math.round(hue + degrees + 720) % 360}, ${Math.round(saturation * 100)}%, ${Math.round(lightness * 100)}%)`;
}
