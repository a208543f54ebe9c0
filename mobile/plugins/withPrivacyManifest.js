function describeDataType(dataType) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  };
}

/** Declares `dataTypes` in the iOS privacy manifest. `pod install` adds the libraries' required-reason APIs to it. */
module.exports = function withPrivacyManifest(config, { dataTypes }) {
  const privacyManifests = { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: dataTypes.map(describeDataType) };
  return { ...config, ios: { ...config.ios, privacyManifests } };
};
