import {useLayoutEffect, type ReactNode} from 'react';
import {useAppNavigation} from '../navigation/routes';

/** Sets the title and the right-hand buttons of a pushed screen. Buttons use the color `onPrimary`. */
export function useScreenHeader({
  title,
  buttons,
}: {
  title?: string;
  buttons?: ReactNode;
}): void {
  const navigation = useAppNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      ...(title !== undefined && {title}),
      headerRight: buttons ? () => buttons : undefined,
    });
  }, [navigation, title, buttons]);
}
