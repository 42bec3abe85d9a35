import { withPaywall } from '../../src/components/frame/withPaywall';
import { OdometerPage } from '../../src/pages/OdometerPage';

export default withPaywall(OdometerPage);
