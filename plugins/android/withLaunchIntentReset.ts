import { CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

const RESET_SOURCE = `    if (savedInstanceState != null || (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
      intent = android.content.Intent.makeMainActivity(componentName)
    }`;

/** Android recreates an activity with its original intent, which would open an old link or shared image again. */
export const withLaunchIntentReset: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: RESET_SOURCE,
      tag: 'scanwren-launch-intent',
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });
