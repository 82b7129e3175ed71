export const language = {
  language: {
    title: "Langue",
    device: "Celle de cet appareil",
    failed: "Impossible de changer de langue. Vérifiez la connexion.",
  },
  formats: {
    labelled: "{{label}} : {{value}}",
    listSeparator: ", ",
    times: "{{from}}–{{to}}",
  },
  notifications: "Notifications",
};
