import ArchiveIcon from 'lucide-react-native/icons/archive';
import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore';
import BellIcon from 'lucide-react-native/icons/bell';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import CalendarOffIcon from 'lucide-react-native/icons/calendar-off';
import ChartColumnIcon from 'lucide-react-native/icons/chart-column';
import CheckIcon from 'lucide-react-native/icons/check';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import ChevronsLeftIcon from 'lucide-react-native/icons/chevrons-left';
import ChevronsRightIcon from 'lucide-react-native/icons/chevrons-right';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import CoffeeIcon from 'lucide-react-native/icons/coffee';
import DatabaseIcon from 'lucide-react-native/icons/database';
import DiffIcon from 'lucide-react-native/icons/diff';
import DownloadIcon from 'lucide-react-native/icons/download';
import FeatherIcon from 'lucide-react-native/icons/feather';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import FlagIcon from 'lucide-react-native/icons/flag';
import HistoryIcon from 'lucide-react-native/icons/history';
import ImageIcon from 'lucide-react-native/icons/image';
import InfoIcon from 'lucide-react-native/icons/info';
import LayoutGridIcon from 'lucide-react-native/icons/layout-grid';
import Maximize2Icon from 'lucide-react-native/icons/maximize-2';
import MinusIcon from 'lucide-react-native/icons/minus';
import MoonIcon from 'lucide-react-native/icons/moon';
import PartyPopperIcon from 'lucide-react-native/icons/party-popper';
import PenLineIcon from 'lucide-react-native/icons/pen-line';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PipetteIcon from 'lucide-react-native/icons/pipette';
import PlusIcon from 'lucide-react-native/icons/plus';
import ScissorsIcon from 'lucide-react-native/icons/scissors';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import SettingsIcon from 'lucide-react-native/icons/settings';
import ShareIcon from 'lucide-react-native/icons/share';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import TableIcon from 'lucide-react-native/icons/table';
import TargetIcon from 'lucide-react-native/icons/target';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import TrendingUpIcon from 'lucide-react-native/icons/trending-up';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import UploadIcon from 'lucide-react-native/icons/upload';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { useTheme, type ColorTokens } from '@/theme';

const ICONS = {
  archive: ArchiveIcon,
  archiveRestore: ArchiveRestoreIcon,
  bell: BellIcon,
  calendar: CalendarIcon,
  calendarClock: CalendarClockIcon,
  calendarDays: CalendarDaysIcon,
  calendarOff: CalendarOffIcon,
  chartColumn: ChartColumnIcon,
  check: CheckIcon,
  chevronDown: ChevronDownIcon,
  chevronLeft: ChevronLeftIcon,
  chevronRight: ChevronRightIcon,
  chevronUp: ChevronUpIcon,
  chevronsLeft: ChevronsLeftIcon,
  chevronsRight: ChevronsRightIcon,
  circleAlert: CircleAlertIcon,
  circleCheck: CircleCheckIcon,
  coffee: CoffeeIcon,
  database: DatabaseIcon,
  diff: DiffIcon,
  download: DownloadIcon,
  feather: FeatherIcon,
  fileText: FileTextIcon,
  flag: FlagIcon,
  history: HistoryIcon,
  image: ImageIcon,
  info: InfoIcon,
  layoutGrid: LayoutGridIcon,
  maximize: Maximize2Icon,
  minus: MinusIcon,
  moon: MoonIcon,
  partyPopper: PartyPopperIcon,
  penLine: PenLineIcon,
  pencil: PencilIcon,
  pipette: PipetteIcon,
  plus: PlusIcon,
  scissors: ScissorsIcon,
  searchX: SearchXIcon,
  settings: SettingsIcon,
  share: ShareIcon,
  shieldCheck: ShieldCheckIcon,
  table: TableIcon,
  target: TargetIcon,
  trash: Trash2Icon,
  trendingUp: TrendingUpIcon,
  triangleAlert: TriangleAlertIcon,
  upload: UploadIcon,
  x: XIcon,
};

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof ColorTokens;
}

/** Decorative: the control that contains it carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const IconComponent = ICONS[name];
  return <IconComponent size={size} color={useTheme().colors[color]} strokeWidth={2} aria-hidden />;
}
