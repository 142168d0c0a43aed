import type { Icon as PhosphorIcon } from 'phosphor-react-native';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { ArrowsDownUpIcon } from 'phosphor-react-native/src/icons/ArrowsDownUp';
import { ArrowsInIcon } from 'phosphor-react-native/src/icons/ArrowsIn';
import { ArrowsLeftRightIcon } from 'phosphor-react-native/src/icons/ArrowsLeftRight';
import { ArrowsOutCardinalIcon } from 'phosphor-react-native/src/icons/ArrowsOutCardinal';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { BriefcaseIcon } from 'phosphor-react-native/src/icons/Briefcase';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { ChatTextIcon } from 'phosphor-react-native/src/icons/ChatText';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { CloudIcon } from 'phosphor-react-native/src/icons/Cloud';
import { ColumnsIcon } from 'phosphor-react-native/src/icons/Columns';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { CropIcon } from 'phosphor-react-native/src/icons/Crop';
import { CrownIcon } from 'phosphor-react-native/src/icons/Crown';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { FileArrowUpIcon } from 'phosphor-react-native/src/icons/FileArrowUp';
import { FileCodeIcon } from 'phosphor-react-native/src/icons/FileCode';
import { FileDocIcon } from 'phosphor-react-native/src/icons/FileDoc';
import { FileImageIcon } from 'phosphor-react-native/src/icons/FileImage';
import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import { FilePptIcon } from 'phosphor-react-native/src/icons/FilePpt';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { FileXlsIcon } from 'phosphor-react-native/src/icons/FileXls';
import { FilesIcon } from 'phosphor-react-native/src/icons/Files';
import { FlashlightIcon } from 'phosphor-react-native/src/icons/Flashlight';
import { FolderOpenIcon } from 'phosphor-react-native/src/icons/FolderOpen';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { HardDrivesIcon } from 'phosphor-react-native/src/icons/HardDrives';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { LightningIcon } from 'phosphor-react-native/src/icons/Lightning';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { ScalesIcon } from 'phosphor-react-native/src/icons/Scales';
import { ScanIcon } from 'phosphor-react-native/src/icons/Scan';
import { ScissorsIcon } from 'phosphor-react-native/src/icons/Scissors';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { SignatureIcon } from 'phosphor-react-native/src/icons/Signature';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour';
import { StackIcon } from 'phosphor-react-native/src/icons/Stack';
import { TextAaIcon } from 'phosphor-react-native/src/icons/TextAa';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { XIcon } from 'phosphor-react-native/src/icons/X';

export const ICONS = {
  add: PlusIcon,
  arrow: ArrowRightIcon,
  back: CaretLeftIcon,
  briefcase: BriefcaseIcon,
  calendar: CalendarBlankIcon,
  camera: CameraIcon,
  chat: ChatTextIcon,
  check: CheckIcon,
  checkCircle: CheckCircleIcon,
  close: XIcon,
  cloud: CloudIcon,
  compress: ArrowsInIcon,
  copy: CopyIcon,
  credits: LightningIcon,
  crop: CropIcon,
  delete: TrashIcon,
  down: CaretDownIcon,
  edit: PencilSimpleIcon,
  error: WarningCircleIcon,
  export: ExportIcon,
  externalLink: ArrowSquareOutIcon,
  extract: FileArrowUpIcon,
  file: FileTextIcon,
  fileCode: FileCodeIcon,
  fileExcel: FileXlsIcon,
  fileImage: FileImageIcon,
  filePdf: FilePdfIcon,
  filePowerPoint: FilePptIcon,
  fileWord: FileDocIcon,
  folder: FolderOpenIcon,
  forward: CaretRightIcon,
  glossary: BookOpenTextIcon,
  history: ClockCounterClockwiseIcon,
  import: DownloadSimpleIcon,
  info: InfoIcon,
  language: GlobeIcon,
  legal: ScalesIcon,
  library: FilesIcon,
  lock: LockSimpleIcon,
  merge: StackIcon,
  more: DotsThreeIcon,
  offline: WifiSlashIcon,
  phone: DeviceMobileIcon,
  photos: ImagesIcon,
  plan: CrownIcon,
  privacy: ShieldCheckIcon,
  reorder: ArrowsOutCardinalIcon,
  retry: ArrowsClockwiseIcon,
  review: ColumnsIcon,
  rotate: ArrowClockwiseIcon,
  scan: ScanIcon,
  search: MagnifyingGlassIcon,
  settings: GearSixIcon,
  signature: SignatureIcon,
  sliders: SlidersHorizontalIcon,
  sort: ArrowsDownUpIcon,
  split: ScissorsIcon,
  storage: HardDrivesIcon,
  swap: ArrowsLeftRightIcon,
  text: TextAaIcon,
  tools: SquaresFourIcon,
  torch: FlashlightIcon,
  translate: TranslateIcon,
  undo: ArrowUUpLeftIcon,
  up: CaretUpIcon,
  warning: WarningIcon,
  watermark: DropIcon,
} satisfies Record<string, PhosphorIcon>;

export type IconName = keyof typeof ICONS;

/** Icons that point along the reading direction. */
export const MIRRORED_ICONS: IconName[] = ['back', 'forward', 'arrow', 'undo', 'externalLink'];
