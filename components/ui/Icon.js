import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Database from 'lucide-react-native/icons/database';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import ListFilter from 'lucide-react-native/icons/list-filter';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pause from 'lucide-react-native/icons/pause';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import ServerOff from 'lucide-react-native/icons/server-off';
import Signal from 'lucide-react-native/icons/signal';
import Snail from 'lucide-react-native/icons/snail';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useColors } from '../../styles/theme.js';

const ICONS = {
  alert: TriangleAlert,
  back: ChevronLeft,
  check: Check,
  clean: CircleCheck,
  clock: Clock,
  collapse: ChevronUp,
  cross: X,
  database: Database,
  delete: Trash2,
  expand: ChevronDown,
  file: FileText,
  filter: ListFilter,
  forward: ChevronRight,
  info: Info,
  missing: SearchX,
  offline: WifiOff,
  pause: Pause,
  place: MapPin,
  search: Search,
  server: ServerOff,
  signal: Signal,
  slow: Snail,
  switch: ArrowLeftRight,
  timeout: TimerOff,
  timer: Timer,
};

/** Decoration only: the words beside an icon say the same. */
export function Icon({ name, color = 'muted', size = 20, strokeWidth = 2 }) {
  const colors = useColors();
  const Drawing = ICONS[name];
  return (
    <View aria-hidden>
      <Drawing color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
