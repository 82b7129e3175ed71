export const protection = {
  security: {},
  twoStep: {},
  erasure: {},
  exportAll: {},
  audit: {
    topics: {},
    events: {},
    deeds: {},
    exports: {},
    imports: {},
    facts: {},
  },
};
