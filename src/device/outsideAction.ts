/** A button that was pressed outside the app. */
export interface OutsideAction {
  action: 'done' | 'tomorrow';
  taskKey: string;
  /** The task's title as it was shown there. */
  title: string;
  source: 'reminder' | 'widget';
  /** The same for every delivery of one press. */
  token: string;
}

/** What a phone may ask of the app while it has no screen. */
export interface BackgroundHandlers {
  onAction(action: OutsideAction): Promise<void>;
  onRefresh(): Promise<void>;
}
