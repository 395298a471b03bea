import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { holdSelection } from '@/engine/animals/batch';
import { describeAnimals } from '@/store/herd';
import { Button } from '@/ui/button';
import { Inline } from '@/ui/layout';
import { Menu } from '@/ui/menu';
import { countAnimals } from '../shared/animals-field';
import { useEngine } from '../shared/engine-context';
import { useAction } from '../shared/use-action';
import { useLive } from '../shared/use-live';
import { herdActions, openLink } from './herd-actions';

const ALWAYS_SHOWN = 2;

/** What can be done to the ticked animals. */
export function SelectionBar({ ids }: { ids: string[] }) {
  const engine = useEngine();
  const run = useAction();
  const animals = useLive(describeAnimals, ids).data;
  const items = herdActions
    .filter(({ applies }) => !applies || (animals && applies(animals)))
    .map((action) => ({
      label: i18n._(action.label),
      icon: action.icon,
      onPress: () => run(async () => openLink(action, await holdSelection(engine, ids))),
    }));
  return (
    <Inline>
      {items.slice(0, ALWAYS_SHOWN).map((item) => (
        <Button key={item.label} primary {...item} />
      ))}
      <Menu
        title={countAnimals(ids.length)}
        items={items.slice(ALWAYS_SHOWN)}
        opener={(open) => <Button label={t`More`} onPress={open} />}
      />
    </Inline>
  );
}
