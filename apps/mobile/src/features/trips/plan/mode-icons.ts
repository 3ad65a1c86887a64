import type { JourneyMode, Leg } from '@visual-ai-answer/contract';
import Bus from 'lucide-react-native/icons/bus';
import Car from 'lucide-react-native/icons/car';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Footprints from 'lucide-react-native/icons/footprints';
import Plane from 'lucide-react-native/icons/plane';
import Ship from 'lucide-react-native/icons/ship';
import TrainFront from 'lucide-react-native/icons/train-front';
import TramFront from 'lucide-react-native/icons/tram-front';
import type { Glyph } from '../../../ui';

type Mode = Leg['mode'] | JourneyMode;

const icons: Record<Mode, Glyph> = {
  walk: Footprints,
  transit: TramFront,
  taxi: CarTaxiFront,
  car: Car,
  road: Car,
  bus: Bus,
  rail: TrainFront,
  ferry: Ship,
  air: Plane,
};

export const iconOf = ({ mode, isBus }: { mode: Mode; isBus?: boolean }) => icons[isBus ? 'bus' : mode];
