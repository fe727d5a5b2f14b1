import { type ConfigPlugin, IOSConfig, withXcodeProject } from 'expo/config-plugins';

import { withNativeFiles } from '../withNativeFiles';
import { renderStringCatalog, renderWidgetData } from './widgetResources';

const TARGET_NAME = 'ScanwrenWidget';
const VIEW_FILE = 'EntryWidget.swift';
const DATA_FILE = 'EntryWidgetData.swift';
const STRINGS_FILE = 'Localizable.xcstrings';

/** Adds a WidgetKit extension in plain SwiftUI, which draws before the app's first launch and links no pod. */
export const withWidgetTarget: ConfigPlugin<{ applicationId: string }> = (config, { applicationId }) => {
  config = withNativeFiles(config, {
    platform: 'ios',
    directory: TARGET_NAME,
    contents: { [DATA_FILE]: renderWidgetData(), [STRINGS_FILE]: renderStringCatalog() },
    copies: {
      [VIEW_FILE]: `plugins/ios/${VIEW_FILE}`,
      [`${TARGET_NAME}-Info.plist`]: 'plugins/ios/EntryWidget-Info.plist',
    },
  });

  return withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    if (project.pbxGroupByName(TARGET_NAME)) return modConfig;

    // addTarget makes the app depend on the extension only if both sections exist.
    project.hash.project.objects.PBXTargetDependency ??= {};
    project.hash.project.objects.PBXContainerItemProxy ??= {};
    const target = project.addTarget(TARGET_NAME, 'app_extension', TARGET_NAME, `${applicationId}.widget`);

    project.addBuildPhase([VIEW_FILE, DATA_FILE], 'PBXSourcesBuildPhase', 'Sources', target.uuid);
    project.addBuildPhase([STRINGS_FILE], 'PBXResourcesBuildPhase', 'Resources', target.uuid);
    project.addBuildPhase([], 'PBXFrameworksBuildPhase', 'Frameworks', target.uuid);
    const group = project.addPbxGroup([VIEW_FILE, DATA_FILE, STRINGS_FILE], TARGET_NAME, TARGET_NAME);
    project.addToPbxGroup(group.uuid, project.getFirstProject().firstProject.mainGroup);

    // The xcode package types a string catalog as "unknown", which Xcode would copy without compiling it.
    project.pbxFileReferenceSection()[group.pbxGroup.children.at(-1).value] = {
      isa: 'PBXFileReference',
      lastKnownFileType: 'text.json.xcstrings',
      path: STRINGS_FILE,
      sourceTree: '"<group>"',
    };

    const configurations = IOSConfig.XcodeUtils.getBuildConfigurationsForListId(
      project,
      target.pbxNativeTarget.buildConfigurationList,
    );
    for (const [, { buildSettings }] of configurations) {
      Object.assign(buildSettings, {
        CODE_SIGN_STYLE: 'Automatic',
        CURRENT_PROJECT_VERSION: IOSConfig.Version.getBuildNumber(modConfig),
        GENERATE_INFOPLIST_FILE: 'YES',
        INFOPLIST_KEY_CFBundleDisplayName: `"${modConfig.name}"`,
        MARKETING_VERSION: IOSConfig.Version.getVersion(modConfig),
        SWIFT_VERSION: '5.0',
        TARGETED_DEVICE_FAMILY: '"1,2"',
      });
    }
    return modConfig;
  });
};
