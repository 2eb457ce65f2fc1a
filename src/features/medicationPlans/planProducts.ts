import type {ProductSummary} from '@apobell/contract/products';

import type {Services} from '../core/services/services';
import {fetchProductsByPzn} from '../products/pznLookup';
import type {MedicationPlan} from './medicationPlan';
import {listPendingLookups} from './pendingLookups';

export type PlanProducts = {products: ProductSummary[]; hasFailed: boolean};

/** Also looks up the stored medications that lack their substances, so that rows can be paired. */
export const fetchPlanProducts = async (
  services: Services,
  {rows}: MedicationPlan,
): Promise<PlanProducts> => {
  const planPzns = rows.flatMap(row => (row.kind === 'medication' && row.pzn ? row.pzn : []));
  const storedPzns = (await listPendingLookups(services.database)).map(({pzn}) => pzn);
  const {products, failedPzns} = await fetchProductsByPzn(services, [...planPzns, ...storedPzns]);
  return {products, hasFailed: planPzns.some(pzn => failedPzns.includes(pzn))};
};
