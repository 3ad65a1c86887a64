import { skyNames, type Sky } from '@visual-ai-answer/contract';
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
  clear: { icon: Sun, name: skyNames.clear },
  partlyCloudy: { icon: CloudSun, name: skyNames.partlyCloudy },
  cloudy: { icon: Cloud, name: skyNames.cloudy },
  fog: { icon: CloudFog, name: skyNames.fog },
  drizzle: { icon: CloudDrizzle, name: skyNames.drizzle },
  rain: { icon: CloudRain, name: skyNames.rain },
  snow: { icon: CloudSnow, name: skyNames.snow },
  storm: { icon: CloudLightning, name: skyNames.storm },
};
