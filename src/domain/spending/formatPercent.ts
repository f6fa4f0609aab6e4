/** Formats `part`, which is above zero, as a percentage of `total`. Rounding never gives 0% or a false 100%. */
export function formatPercent(part: number, total: number): string {
  const percent = Math.round((part * 100) / total);
  if (percent === 0) {
    return '<1%';
  }
  return percent === 100 && part < total ? '>99%' : `${percent}%`;
}
