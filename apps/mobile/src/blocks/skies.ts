import type { Sky } from '@visual-ai-answer/contract';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Sun from 'lucide-react-native/icons/sun';
import type { Glyph } from '../ui';

export const skies: Record<Sky, { icon: Glyph; name: string }> = {
  clear: { icon: Sun, name: 'Clear' },
  partlyCloudy: { icon: CloudSun, name: 'Partly cloudy' },
  cloudy: { icon: Cloud, name: 'Cloudy' },
  fog: { icon: CloudFog, name: 'Fog' },
  drizzle: { icon: CloudDrizzle, name: 'Drizzle' },
  rain: { icon: CloudRain, name: 'Rain' },
  snow: { icon: CloudSnow, name: 'Snow' },
  storm: { icon: CloudLightning, name: 'Thunderstorms' },
};
