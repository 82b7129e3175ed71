export const language = {
  language: {
    title: "Language",
    device: "Same as this device",
    failed: "The language could not be changed. Check the connection.",
  },
  formats: { labelled: "{{label}}: {{value}}", listSeparator: ", ", times: "{{from}}–{{to}}" },
  notifications: "Notifications",
} as const;
