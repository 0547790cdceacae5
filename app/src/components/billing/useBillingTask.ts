import { useRef, useState } from 'react';

interface Notice {
  tone: 'red' | 'notice';
  text: string;
}

/** One piece of work at a time, and what there is to say when it ends or fails. */
export function useBillingTask() {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [notice, setNotice] = useState<Notice>();

  async function run(work: () => Promise<string | void>) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setNotice(undefined);
    try {
      const text = await work();
      if (text) setNotice({ tone: 'notice', text });
    } catch (error) {
      setNotice({ tone: 'red', text: (error as Error).message });
    }
    running.current = false;
    setBusy(false);
  }

  return { busy, notice, run };
}
