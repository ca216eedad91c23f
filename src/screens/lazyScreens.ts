// The screens that a launch into the list does not need, as one download.
export { ArchiveScreen } from './ArchiveScreen';
export { BlockedScreen } from './BlockedScreen';
export { ChangesScreen } from './ChangesScreen';
export { CopiesScreen } from './CopiesScreen';
export { ExternalScreen } from './ExternalScreen';
export { HelpScreen } from './HelpScreen';
export { ListsScreen } from './ListsScreen';
export { SettingsScreen } from './SettingsScreen';
export { TaskDetail } from './detail/TaskDetail';
export { TaskScreen } from './TaskScreen';
export { UpcomingScreen } from './UpcomingScreen';
export { VersionScreen } from './VersionScreen';
export { VersionsScreen } from './VersionsScreen';
export { WelcomeScreen } from './WelcomeScreen';
