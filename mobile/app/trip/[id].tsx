import { withPaywall } from '../../src/components/frame/withPaywall';
import { TripPage } from '../../src/pages/TripPage';

export default withPaywall(TripPage, '/trips');
