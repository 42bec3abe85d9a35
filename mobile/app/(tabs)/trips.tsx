import { withPaywall } from '../../src/components/frame/withPaywall';
import { TripsPage } from '../../src/pages/TripsPage';

export default withPaywall(TripsPage);
