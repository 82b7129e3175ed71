import { clamp } from "es-toolkit/math";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import Ban from "lucide-react-native/icons/ban";
import BookOpen from "lucide-react-native/icons/book-open";
import Building from "lucide-react-native/icons/building";
import Building2 from "lucide-react-native/icons/building-2";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import Camera from "lucide-react-native/icons/camera";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleMinus from "lucide-react-native/icons/circle-minus";
import CircleUser from "lucide-react-native/icons/circle-user";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Clock from "lucide-react-native/icons/clock";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Copy from "lucide-react-native/icons/copy";
import Download from "lucide-react-native/icons/download";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import FolderKanban from "lucide-react-native/icons/folder-kanban";
import HistoryIcon from "lucide-react-native/icons/history";
import House from "lucide-react-native/icons/house";
import IdCard from "lucide-react-native/icons/id-card";
import Inbox from "lucide-react-native/icons/inbox";
import Languages from "lucide-react-native/icons/languages";
import Layers from "lucide-react-native/icons/layers";
import Link from "lucide-react-native/icons/link";
import Pencil from "lucide-react-native/icons/pencil";
import Phone from "lucide-react-native/icons/phone";
import Plus from "lucide-react-native/icons/plus";
import Printer from "lucide-react-native/icons/printer";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Search from "lucide-react-native/icons/search";
import Sheet from "lucide-react-native/icons/sheet";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import StickyNote from "lucide-react-native/icons/sticky-note";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Upload from "lucide-react-native/icons/upload";
import UserRound from "lucide-react-native/icons/user-round";
import UsersRound from "lucide-react-native/icons/users-round";
import X from "lucide-react-native/icons/x";
import { memo, type ReactNode } from "react";
import { isRightToLeft } from "../messages/direction";
import { useFontScale } from "./text-flow";
import { useColors } from "./theme";
import { CAPPED_SCALE, type Ink } from "./tokens";

const ICONS = {
  absent: X,
  activities: BookOpen,
  add: Plus,
  alert: TriangleAlert,
  approvals: Inbox,
  back: ArrowLeft,
  beneficiaries: UserRound,
  call: Phone,
  copy: Copy,
  move: ArrowRightLeft,
  timetable: CalendarRange,
  import: Upload,
  spreadsheet: Sheet,
  camera: Camera,
  cancelled: Ban,
  centers: Building2,
  check: Check,
  close: X,
  done: CircleCheck,
  edit: Pencil,
  excused: CircleMinus,
  expand: ChevronDown,
  export: Download,
  groups: UsersRound,
  hide: EyeOff,
  history: HistoryIcon,
  home: House,
  language: Languages,
  late: Clock,
  link: Link,
  members: ShieldCheck,
  next: ChevronRight,
  note: StickyNote,
  offline: CloudOff,
  open: Circle,
  organizations: Building,
  present: Check,
  previous: ChevronLeft,
  print: Printer,
  profile: CircleUser,
  programs: Layers,
  projects: FolderKanban,
  reports: ChartColumn,
  search: Search,
  sessions: CalendarDays,
  show: Eye,
  staff: IdCard,
  staffAttendance: ClipboardCheck,
  synced: CloudCheck,
  syncing: RefreshCw,
};

export type IconName = keyof typeof ICONS;

/** Where text runs from the right, so do back and forward. */
const MIRRORED: Partial<typeof ICONS> = { back: ArrowRight, next: ChevronLeft, previous: ChevronRight };

interface Props {
  name: IconName;
  ink?: Ink;
  size?: number;
}

/** Always beside a word or inside a labelled control, so screen readers skip it. */
export const Icon = memo(function Icon({ name, ink = "muted", size = 20 }: Props): ReactNode {
  const Drawing = (isRightToLeft() && MIRRORED[name]) || ICONS[name];
  const scaled = size * clamp(useFontScale(), 1, CAPPED_SCALE);
  return <Drawing aria-hidden color={useColors()[ink]} size={scaled} style={{ flexShrink: 0 }} />;
});
