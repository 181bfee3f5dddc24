const {
  withAppBuildGradle,
  withAppDelegate,
  withMainApplication,
  withPlugins,
  withPodfile,
} = require('expo/config-plugins');

const insertSource = require('./insertSource');

const BUGSNAG_COCOA_VERSION = '6.39.0';
const BUGSNAG_ANDROID_VERSION = '6.29.0';

/** The pattern of `redactEvent`, as a string literal of Swift and Kotlin. */
const QUERY_STRING_PATTERN = JSON.stringify(String.raw`\?[\w%\[\]-]+=\S*`);

/** React Native rethrows a fatal JavaScript error natively, after @bugsnag/expo has reported it. */
function createSwiftSource(apiKey) {
  return `    let bugsnagConfig = BugsnagConfiguration("${apiKey}")
    bugsnagConfig.autoTrackSessions = false
    bugsnagConfig.enabledBreadcrumbTypes = []
    _ = bugsnagConfig.addOnSendError { (event: BugsnagEvent) -> Bool in
      event.setUser("[REDACTED]", withEmail: nil, andName: nil)
      event.device.id = nil
      event.clearMetadata(section: "error")
      for error in event.errors {
        error.errorMessage = error.errorMessage?.replacingOccurrences(
          of: ${QUERY_STRING_PATTERN}, with: "", options: .regularExpression)
      }
      return event.errors.first?.errorClass?.hasPrefix("RCTFatalException: Unhandled JS") != true
    }
    Bugsnag.start(with: bugsnagConfig)`;
}

function createKotlinSource(apiKey) {
  return `    val bugsnagConfig = com.bugsnag.android.Configuration("${apiKey}")
    bugsnagConfig.setAutoTrackSessions(false)
    bugsnagConfig.setGenerateAnonymousId(false)
    bugsnagConfig.setEnabledBreadcrumbTypes(emptySet())
    bugsnagConfig.addOnSend { event ->
      event.setUser("[REDACTED]", null, null)
      for (error in event.errors) {
        error.errorMessage = error.errorMessage?.replace(Regex(${QUERY_STRING_PATTERN}), "")
      }
      event.errors.firstOrNull()?.errorClass != "com.facebook.react.common.JavascriptException"
    }
    com.bugsnag.android.Bugsnag.start(this, bugsnagConfig)`;
}

/** Adds Bugsnag's native libraries when it has a key, since @bugsnag/expo sees only JavaScript. */
module.exports = function withNativeCrashReports(config, { apiKey }) {
  if (!apiKey) return config;
  if (!/^[0-9a-f]{32}$/i.test(apiKey)) {
    throw new Error('EXPO_PUBLIC_BUGSNAG_API_KEY must be 32 hexadecimal digits');
  }
  const tag = 'bugsnag';
  const pod = `  pod 'Bugsnag', '${BUGSNAG_COCOA_VERSION}', :modular_headers => true`;
  const artifact = `    implementation("com.bugsnag:bugsnag-android:${BUGSNAG_ANDROID_VERSION}")`;
  return withPlugins(config, [
    [withPodfile, insertSource({ tag, anchor: /use_expo_modules!/, source: pod, comment: '#' })],
    [
      withAppDelegate,
      insertSource(
        { tag: 'bugsnag-import', anchor: /^import React$/, source: 'import Bugsnag' },
        { tag: 'bugsnag-start', anchor: /\) -> Bool \{/, source: createSwiftSource(apiKey) },
      ),
    ],
    [withAppBuildGradle, insertSource({ tag, anchor: /^dependencies \{/, source: artifact })],
    [
      withMainApplication,
      insertSource({ tag, anchor: /super\.onCreate\(\)/, source: createKotlinSource(apiKey) }),
    ],
  ]);
};
