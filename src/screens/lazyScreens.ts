// The screens that a launch into the list does not need, as one download.
export { ArchiveScreen } from './ArchiveScreen';
export { BlockedScreen } from './BlockedScreen';
export { ExternalScreen } from './ExternalScreen';
export { SettingsScreen } from './SettingsScreen';
export { TaskScreen } from './TaskScreen';
export { VersionScreen } from './VersionScreen';
export { VersionsScreen } from './VersionsScreen';
export { WelcomeScreen } from './WelcomeScreen';
export { TaskDetail } from './detail/TaskDetail';
