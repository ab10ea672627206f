/** Where the two squares of an eight-point star cross, as a fraction of its outer radius. */
const INNER_RADIUS_RATIO = 0.765;

/** The SVG path of an eight-point star. */
export const createStarPath = (centerX: number, centerY: number, radius: number): string => {
  const points = Array.from({ length: 16 }, (_, index) => {
    const angle = (index * Math.PI) / 8;
    const distance = index % 2 === 0 ? radius : radius * INNER_RADIUS_RATIO;
    const x = centerX + distance * Math.sin(angle);
    const y = centerY - distance * Math.cos(angle);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  return `M${points.join('L')}Z`;
};
