const secrets = new Map();

module.exports = {
  secrets,
  ACCESSIBLE: { AFTER_FIRST_UNLOCK: 'AccessibleAfterFirstUnlock' },
  getGenericPassword: async ({ service }) =>
    secrets.has(service) && { password: secrets.get(service) },
  async setGenericPassword(_name, secret, { service }) {
    secrets.set(service, secret);
    return { service };
  },
};
