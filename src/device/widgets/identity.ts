/** The native class on both platforms. Renaming it removes the widget from users' home screens. */
export const WIDGET_NAME = 'TodayWidget';

/** Stored with every snapshot. Raise it when the shape changes, and older ones are set aside. */
export const SNAPSHOT_VERSION = 1;
