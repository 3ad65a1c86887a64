import Globe from 'lucide-react-native/icons/globe';
import { useAskField } from '../answer/use-ask';
import { Composer } from '../composer/Composer';
import { DeepSwitch } from '../composer/DeepSwitch';
import { ChosenSites, onlySites } from '../sites/ChosenSites';
import { useIncomingShare } from './use-incoming-share';

export function AskBar() {
  const { composing, deep, sites, setSites } = useAskField('draft:ask');
  useIncomingShare(composing);
  return (
    <Composer
      {...composing}
      form="card"
      label="Ask anything"
      placeholder={deep.isOn ? 'What should be researched?' : undefined}
      sendLabel="Ask"
      note={sites.length > 0 ? { icon: Globe, message: onlySites(sites) } : undefined}
      tools={
        <>
          <ChosenSites compact sites={sites} onChange={setSites} />
          <DeepSwitch {...deep} />
        </>
      }
    />
  );
}
