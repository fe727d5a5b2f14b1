import { type ConfigPlugin, IOSConfig, withInfoPlist } from 'expo/config-plugins';

import { withWidgetTarget } from './ios/withWidgetTarget';
import { getResourceName } from './nativeStrings';
import { ENTRY_ACTIONS, getEntryLink, IOS_UNIQUE_SCHEME } from '../src/domain/entryPoints/entryActions';

/** iOS looks each title up in InfoPlist.strings. ShortcutAppDelegateSubscriber.swift opens the type as a URL. */
const SHORTCUT_ITEMS = ENTRY_ACTIONS.map((action) => ({
  UIApplicationShortcutItemType: getEntryLink(action, IOS_UNIQUE_SCHEME),
  UIApplicationShortcutItemTitle: getResourceName(action),
  UIApplicationShortcutItemIconSymbolName: action.symbolName,
}));

/** Adds the widget extension, the Home Screen quick actions and their URL scheme. */
const withIosEntryPoints: ConfigPlugin<{ applicationId: string }> = (config, props) =>
  withInfoPlist(withWidgetTarget(config, props), (modConfig) => {
    modConfig.modResults = IOSConfig.Scheme.appendScheme(IOS_UNIQUE_SCHEME, modConfig.modResults);
    modConfig.modResults.UIApplicationShortcutItems = SHORTCUT_ITEMS;
    return modConfig;
  });

export default withIosEntryPoints;
