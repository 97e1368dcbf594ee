import type {ParseKeys} from 'i18next';
import type {ComponentType} from 'react';

export interface ScreenDefinition {
  /** Takes no props; it reads its parameters with `useRouteParams`. */
  component: ComponentType;
  /** The header's title, unless the screen sets its own. */
  titleKey: ParseKeys;
}

export type ScreenDefinitions<Routes> = Partial<
  Record<keyof Routes, ScreenDefinition>
>;
