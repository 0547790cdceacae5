/** The briefing that a tap on a notification opens. */
export interface PushTarget {
  station: string;
  routeId?: string;
}

export interface Push {
  /** A later push with the same id takes this one's place. */
  id: string;
  title: string;
  body: string;
  target: PushTarget;
}

export interface PushService {
  /** Posts it now. Rejects when it could not be shown. */
  schedule(alert: Push): Promise<void>;
  cancel(id: string): Promise<void>;
  /** With `ask`, the system puts the question to a pilot who has not answered it yet. */
  permission(options?: { ask: boolean }): Promise<'granted' | 'refused'>;
  /** Also hears the tap that started the app. Returns the way to stop. */
  onOpened(listener: (target: PushTarget) => void): () => void;
  /** Opens the place where permission is given. */
  openSettings?: () => void;
}
