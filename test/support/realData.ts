export {getRealDataPath} from '../../benchmarks/support/realData';
