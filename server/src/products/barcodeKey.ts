export {getBarcodeKey} from '@apobell/contract/productCodes';
