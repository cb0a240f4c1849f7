/** The eight-pointed star of two crossed squares, as an SVG path. */
export function starPath(
  x: number,
  y: number,
  radius: number,
  turn: number = 0,
): string {
  const inner = (radius * Math.cos(Math.PI / 4)) / Math.cos(Math.PI / 8);
  const corners = Array.from({ length: 16 }, (_, index) => {
    const angle = ((index + turn) * Math.PI) / 8;
    const reach = index % 2 === 0 ? radius : inner;
    return [x + reach * Math.sin(angle), y - reach * Math.cos(angle)]
      .map(value => value.toFixed(1))
      .join(' ');
  });
  return `M${corners.join('L')}Z`;
}
