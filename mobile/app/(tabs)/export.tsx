import { withPaywall } from '../../src/components/frame/withPaywall';
import { ExportPage } from '../../src/pages/ExportPage';

export default withPaywall(ExportPage);
