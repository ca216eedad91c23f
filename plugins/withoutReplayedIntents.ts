import { CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

const KOTLIN = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) {
      intent = android.content.Intent.makeMainActivity(componentName)
    }`;

/**
 * When Android restores an activity, it hands over again the intent that first started it. Text that was shared
 * days ago would then be back in the add field. Only the activity can tell, since it hides its saved state from
 * the libraries.
 */
const withoutReplayedIntents: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'without-replayed-intents',
      src: mod.modResults.contents,
      newSrc: KOTLIN,
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '    //',
    }).contents;
    return mod;
  });

export default withoutReplayedIntents;
