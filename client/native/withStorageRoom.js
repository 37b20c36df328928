const { withGradleProperties } = require('expo/config-plugins');

// AsyncStorage stops at 6 MB on Android. This is a ceiling, not a reservation, and it has room
// for a full account of 20,000 favourites with long notes.
const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '512' };

module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [...gradle.modResults.filter(({ key }) => key !== PROPERTY.key), PROPERTY];
    return gradle;
  });
