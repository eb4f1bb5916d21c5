// An entry file imports this first. The bare Hermes VM has `print` and no
// `console`, and joi reads the other three globals while it loads.
globalThis.self ??= globalThis;
globalThis.URL ??= class {};
globalThis.TextEncoder ??= class {};
globalThis.console ??= {
  log: globalThis.print,
  warn: globalThis.print,
  error: globalThis.print,
};
// A phone's Hermes has Intl without PluralRules. i18next takes another path when Intl is absent.
globalThis.Intl ??= {};
