const { withEntitlementsPlist } = require('expo/config-plugins');

// Reminders are local. expo-notifications asks for push all the same, which a free Apple account cannot sign.
// The plugin that app.json lists first runs last.
module.exports = (config) =>
  withEntitlementsPlist(config, (entitled) => {
    delete entitled.modResults['aps-environment'];
    return entitled;
  });
