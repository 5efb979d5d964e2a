import { createContext, type PropsWithChildren, use, useCallback, useState } from "react";

import { Dialog, type Question } from "./Dialog";

type Confirm = (question: Question) => Promise<boolean>;

interface Asked {
  question: Question;
  resolve: (confirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm | undefined>(undefined);

export function ConfirmProvider({ children }: PropsWithChildren) {
  const [queue, setQueue] = useState<Asked[]>([]);
  const confirm = useCallback<Confirm>(
    (question) => new Promise((resolve) => setQueue((asked) => [...asked, { question, resolve }])),
    []
  );
  const [current] = queue;
  const answer = (confirmed: boolean) => {
    setQueue((asked) => asked.filter((entry) => entry !== current));
    current?.resolve(confirmed);
  };
  return (
    <ConfirmContext value={confirm}>
      {children}
      {current && (
        <Dialog
          {...current.question}
          onConfirm={() => answer(true)}
          onCancel={() => answer(false)}
        />
      )}
    </ConfirmContext>
  );
}

/** Asks in the app's own dialog, as `Alert.alert` does nothing on the web. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) {
    throw new Error("useConfirm needs a ConfirmProvider");
  }
  return confirm;
}
