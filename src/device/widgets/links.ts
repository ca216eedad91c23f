import Constants from 'expo-constants';

export interface WidgetLinks {
  today: string;
  add: string;
  /** A task's key goes on the end. */
  task: string;
}

/** Not made with `createURL`, which can put Metro's address in a link that outlives the server. */
export function widgetLinks(): WidgetLinks {
  const scheme = Constants.expoConfig?.scheme;
  return { today: `${scheme}://today`, add: `${scheme}://add`, task: `${scheme}://task/` };
}
