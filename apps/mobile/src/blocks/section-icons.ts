import type { SectionIcon } from '@visual-ai-answer/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calculator from 'lucide-react-native/icons/calculator';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Code from 'lucide-react-native/icons/code';
import Coins from 'lucide-react-native/icons/coins';
import Columns2 from 'lucide-react-native/icons/columns-2';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Image from 'lucide-react-native/icons/image';
import Info from 'lucide-react-native/icons/info';
import Landmark from 'lucide-react-native/icons/landmark';
import Leaf from 'lucide-react-native/icons/leaf';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MapPin from 'lucide-react-native/icons/map-pin';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Quote from 'lucide-react-native/icons/quote';
import Route from 'lucide-react-native/icons/route';
import Scale from 'lucide-react-native/icons/scale';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import type { Glyph } from '../ui';

const glyphs: Record<SectionIcon, Glyph> = {
  sparkles: Sparkles,
  clock: Clock,
  'map-pin': MapPin,
  'columns-2': Columns2,
  'chart-line': ChartLine,
  'chart-bar': ChartBar,
  code: Code,
  'list-ordered': ListOrdered,
  list: List,
  image: Image,
  newspaper: Newspaper,
  info: Info,
  lightbulb: Lightbulb,
  'triangle-alert': TriangleAlert,
  'book-open': BookOpen,
  users: Users,
  coins: Coins,
  'flask-conical': FlaskConical,
  'heart-pulse': HeartPulse,
  leaf: Leaf,
  landmark: Landmark,
  utensils: Utensils,
  'cloud-sun': CloudSun,
  calculator: Calculator,
  quote: Quote,
  scale: Scale,
  route: Route,
  'circle-help': CircleHelp,
  'life-buoy': LifeBuoy,
};

export function sectionGlyph(name: string, fallback: SectionIcon): Glyph {
  return glyphs[Object.hasOwn(glyphs, name) ? (name as SectionIcon) : fallback];
}
