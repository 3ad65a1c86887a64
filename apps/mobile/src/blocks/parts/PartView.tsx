import type { BlockPart } from '@visual-ai-answer/contract';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { openPage } from '../../platform/browser';
import { Button } from '../../ui';
import { Cards } from '../cards/Cards';
import { ChartCard } from '../chart/ChartCard';
import { MapCard } from '../map/MapCard';
import { Markdown } from '../markdown/Markdown';
import { Photos } from '../photos/Photos';
import { Facts } from './Facts';
import { Steps } from './Steps';
import { Table } from './Table';
import { Timeline } from './Timeline';

export function PartView({ part, title }: { part: BlockPart; title?: string }) {
  switch (part.type) {
    case 'text':
      return <Markdown text={part.text} variant={part.quote ? 'passage' : 'body'} />;
    case 'photo':
      return <Photos {...part} />;
    case 'cards':
      return <Cards {...part} />;
    case 'map':
      return <MapCard {...part} label={title ?? 'Map'} named withCards />;
    case 'facts':
      return <Facts {...part} />;
    case 'timeline':
      return <Timeline {...part} />;
    case 'table':
      if (part.chart) return <ChartCard {...part} chart={part.chart} name={title ?? 'Chart'} />;
      return <Table {...part} name={title ?? 'Comparison'} />;
    case 'steps':
      return <Steps {...part} />;
    case 'links':
      return part.links.map(({ label, url }) => (
        <Button key={url} variant="secondary" label={label} trailingIcon={ArrowUpRight} onPress={() => openPage(url)} />
      ));
  }
}
