import type { ReactElement } from 'react';
import { Icon } from '../ui';

export function CheckMark({ checked }: { checked: boolean }): ReactElement {
  return (
    <Icon name={checked ? 'checkbox' : 'square-outline'} tone={checked ? 'accent' : 'muted'} size={22} />
  );
}
