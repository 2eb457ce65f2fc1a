export {groupItems} from '@apobell/contract/groupItems';
