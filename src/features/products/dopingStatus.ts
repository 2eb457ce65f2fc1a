import type {Product} from '@apobell/contract/products';

type DopingStatus = NonNullable<Product['dopingRouteRule']> | 'listed' | 'noMatch' | 'notAssessed';

export const getDopingStatus = ({dopingWarning, dopingRouteRule}: Product): DopingStatus => {
  if (dopingWarning === null) {
    return 'notAssessed';
  }
  return dopingWarning ? (dopingRouteRule ?? 'listed') : 'noMatch';
};

/** The list has an exception for the way in which the product is used. */
export const hasRouteException = ({dopingRouteRule}: Product): boolean =>
  dopingRouteRule === 'localUse' || dopingRouteRule === 'inhaledDoseLimit';
