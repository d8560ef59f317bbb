const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** This file overrides the manifest's own switch for plain HTTP, which development builds need to load their code. */
const ALLOWS_HTTP = { main: false, debug: true, debugOptimized: true };

const securityConfig = (allowsHttp) => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${allowsHttp}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

async function writeSecurityConfigs(project) {
  for (const [variant, allowsHttp] of Object.entries(ALLOWS_HTTP)) {
    const folder = join(project.modRequest.platformProjectRoot, 'app/src', variant, 'res/xml');
    await mkdir(folder, { recursive: true });
    await writeFile(join(folder, 'network_security_config.xml'), securityConfig(allowsHttp));
  }
  return project;
}

/** An Android app ignores the roots that its user installed, such as the one from `--lan`, unless it asks for them. */
module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeSecurityConfigs]), (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$;
    application['android:networkSecurityConfig'] = '@xml/network_security_config';
    return manifest;
  });
