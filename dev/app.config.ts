import { dirname } from 'node:path';

import { type ConfigContext, type ExpoConfig, getConfig } from 'expo/config';

/** The dev root only serves JavaScript, so it takes the runtime values of the app's config. */
export default function createDevConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { exp } = getConfig(dirname(projectRoot), { skipPlugins: true });
  const { name, slug, version, scheme, userInterfaceStyle, extra } = exp;
  return {
    name,
    slug,
    version,
    scheme,
    userInterfaceStyle,
    extra: { ...extra, router: { sitemap: false } },
    platforms: ['android', 'ios', 'web'],
    web: { output: 'single', favicon: '../assets/brand/favicon.png' },
  };
}
