import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Txt } from './Txt';

export interface Question {
  title: string;
  message?: string;
  /** The button that goes ahead, such as "Delete". */
  action: string;
  cancel?: string;
}

const ConfirmContext = createContext<(question: Question) => Promise<boolean>>(async () => false);

/** Asks before something that cannot be undone. Not from inside a `Sheet`: iOS shows one at a time. */
export const useConfirm = () => useContext(ConfirmContext);

export const ConfirmHost = ({ children }: { children: ReactNode }) => {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<Question & { resolve: (yes: boolean) => void }>();
  const ask = useCallback((question: Question) => {
    // A sheet does not move clear of a keyboard that is already open.
    Keyboard.dismiss();
    return new Promise<boolean>((resolve) => setAsked({ ...question, resolve }));
  }, []);
  const answer = (yes: boolean) => {
    setAsked(undefined);
    asked?.resolve(yes);
  };
  return (
    <ConfirmContext value={ask}>
      {children}
      {asked && (
        <Sheet title={asked.title} onClose={() => answer(false)}>
          {!!asked.message && <Txt>{asked.message}</Txt>}
          <Button
            kind="danger"
            label={asked.action}
            testID="confirm"
            onPress={() => answer(true)}
          />
          <Button
            kind="outlined"
            label={asked.cancel ?? t('cancel')}
            onPress={() => answer(false)}
          />
        </Sheet>
      )}
    </ConfirmContext>
  );
};
