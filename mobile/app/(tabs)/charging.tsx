import { withPaywall } from '../../src/components/frame/withPaywall';
import { ChargingPage } from '../../src/pages/ChargingPage';

export default withPaywall(ChargingPage);
