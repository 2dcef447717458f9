import { ResultScreen } from '../../../components/result/ResultScreen.js';
import { RunRoute } from '../../../components/RunRoute.js';

export default function Result() {
  return <RunRoute screen={ResultScreen} />;
}
