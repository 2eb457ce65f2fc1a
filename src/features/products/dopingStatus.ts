import type {Product} from '@apobell/contract/products';

export const getDopingStatus = ({dopingWarning}: Product): 'listed' | 'noMatch' | 'notAssessed' => {
  if (dopingWarning === null) {
    return 'notAssessed';
  }
  return dopingWarning ? 'listed' : 'noMatch';
};
