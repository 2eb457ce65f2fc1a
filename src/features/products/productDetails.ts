import type {Product} from '@apobell/contract/products';

/** The public medicines register of the German licensing authorities, which holds the leaflets. */
export const LEAFLET_SEARCH_URL = 'https://auth.bfarm.de/sso-home/amguifree';

type ContentKind = 'leaflet' | 'insert' | 'intakeAdvice' | 'substances';

/** Photos and videos are extras, so their absence is not reported. */
export const listMissingContent = (product: Product): ContentKind[] => {
  const contents: [ContentKind, unknown][] = [
    ['substances', product.activeIngredients[0]],
    ['leaflet', product.leafletHtml],
    ['insert', product.insertHtml],
    ['intakeAdvice', product.intakeAdvice],
  ];
  return contents.flatMap(([kind, content]) => (content ? [] : kind));
};

/** Selects the explanation of why the register's amount may differ from the pack's. */
export const getRegisterAmountKind = ({
  doseUnit,
}: Product): 'piece' | 'patch' | 'unknownQuantity' => {
  if (doseUnit === 'patch') {
    return 'patch';
  }
  return ['tablet', 'capsule', 'suppository'].includes(doseUnit) ? 'piece' : 'unknownQuantity';
};
