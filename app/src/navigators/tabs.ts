import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Menu from 'lucide-react-native/icons/menu';
import Plane from 'lucide-react-native/icons/plane';
import Route from 'lucide-react-native/icons/route';
import type { TabName } from './routing';
import type { ScreenParams } from './screens';

export const TABS: { name: TabName; first: keyof ScreenParams; icon: LucideIcon; pro?: true }[] = [
  { name: 'BriefTab', first: 'Brief', icon: CloudSun },
  { name: 'RouteTab', first: 'RoutePlanner', icon: Route, pro: true },
  { name: 'AircraftTab', first: 'AircraftList', icon: Plane },
  { name: 'LogTab', first: 'Logbook', icon: BookOpen },
  { name: 'MoreTab', first: 'More', icon: Menu },
];
