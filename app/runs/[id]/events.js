import { EventLogScreen } from '../../../components/events/EventLogScreen.js';
import { RunRoute } from '../../../components/RunRoute.js';

export default function EventLog() {
  return <RunRoute screen={EventLogScreen} />;
}
