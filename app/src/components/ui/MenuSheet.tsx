import { ListRow, type ListRowProps } from './ListRow';
import { openOverlay } from './OverlayHost';
import { Sheet } from './Sheet';

export type MenuAction = ListRowProps;

export async function openMenu(title: string, actions: MenuAction[]): Promise<void> {
  const chosenAction = await openOverlay<MenuAction>(close => (
    <Sheet title={title}>
      {actions.map(action => (
        <ListRow key={action.label} {...action} onPress={() => close(action)} />
      ))}
    </Sheet>
  ));
  chosenAction?.onPress();
}
