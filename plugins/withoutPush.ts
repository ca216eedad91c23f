import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * expo-notifications, expo-widgets and expo-task-manager claim push, Live Activities and background fetch whatever
 * their options say. Plugins change files in the reverse of their order, so list this one first.
 */
const withoutPush: ConfigPlugin = (config) => {
  config = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(config, (mod) => {
    delete mod.modResults.UIBackgroundModes;
    delete mod.modResults.NSSupportsLiveActivities;
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return mod;
  });
};

export default withoutPush;
