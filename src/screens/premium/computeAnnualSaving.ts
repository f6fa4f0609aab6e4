import type { Plan } from '../../services/billing';

/** The whole percentage that the annual plan saves over 12 monthly payments, rounded down. Zero if none. */
export function computeAnnualSaving(
  plans: Pick<Plan, 'id' | 'priceMicros'>[],
): number {
  const annual = plans.find(({ id }) => id === 'annual');
  const monthly = plans.find(({ id }) => id === 'monthly');
  if (!annual || !monthly?.priceMicros) {
    return 0;
  }
  const yearPrice = 12 * monthly.priceMicros;
  const saving = Math.max(0, yearPrice - annual.priceMicros);
  return Math.floor((100 * saving) / yearPrice);
}
