import {
  createContext,
  useCallback,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {DialogFrame} from './DialogFrame';

/** Opens a dialog and resolves with the value passed to `close`, or with `undefined` if the user dismisses it. */
export type ShowDialog = <Result>(
  title: string,
  renderContent: (close: (result?: Result) => void) => ReactNode,
) => Promise<Result | undefined>;

export const ShowDialogContext = createContext<ShowDialog | null>(null);

interface OpenDialog {
  id: number;
  title: string;
  content: ReactNode;
  onDismiss(): void;
}

/** Dialogs are views in the app's own tree rather than native modals, so that the lock screen covers them. */
export function DialogProvider({children}: {children: ReactNode}) {
  const [dialogs, setDialogs] = useState<OpenDialog[]>([]);
  const nextId = useRef(0);

  const showDialog = useCallback<ShowDialog>(
    (title, renderContent) =>
      new Promise(resolve => {
        const id = nextId.current++;
        const closeDialog: Parameters<typeof renderContent>[0] = result => {
          setDialogs(current => current.filter(dialog => dialog.id !== id));
          resolve(result);
        };
        Keyboard.dismiss();
        const dialog = {
          id,
          title,
          content: renderContent(closeDialog),
          onDismiss: () => closeDialog(),
        };
        setDialogs(current => [...current, dialog]);
      }),
    [],
  );

  return (
    <ShowDialogContext value={showDialog}>
      <View
        aria-hidden={dialogs.length > 0}
        collapsable={false}
        style={styles.app}>
        {children}
      </View>
      {dialogs.map(({id, title, content, onDismiss}) => (
        <DialogFrame key={id} title={title} onDismiss={onDismiss}>
          {content}
        </DialogFrame>
      ))}
    </ShowDialogContext>
  );
}

const styles = StyleSheet.create({app: {flex: 1}});
