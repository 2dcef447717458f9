import { ReportScreen } from '../../../components/report/ReportScreen.js';
import { RunRoute } from '../../../components/RunRoute.js';

export default function Report() {
  return <RunRoute screen={ReportScreen} />;
}
