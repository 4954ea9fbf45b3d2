const { withEntitlementsPlist } = require('expo/config-plugins')

// expo-notifications asks for push, which a free Apple account can't sign. Reminders are local.
// Changes run in the reverse of their order in app.json, so this is listed before that plugin.
module.exports = (config) =>
  withEntitlementsPlist(config, (changed) => {
    delete changed.modResults['aps-environment']
    return changed
  })
